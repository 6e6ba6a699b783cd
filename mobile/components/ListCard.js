import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../utils/theme.js';
import { Card } from './Card.js';

/** A card with a separator between its rows. */
export function ListCard({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  separator: { height: 1, backgroundColor: colors.surfaceRaised },
});
