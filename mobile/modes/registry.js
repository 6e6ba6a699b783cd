import { museMode } from './muse/mode.js';
import { playMode } from './play/mode.js';
import { sandboxMode } from './sandbox/mode.js';

/**
 * A mode descriptor. It drives the mode's home card, its tab and its stack routes.
 *
 * @typedef {object} Mode
 * @property {string} name Title and tab route name.
 * @property {string} tagline
 * @property {string} icon A MaterialCommunityIcons name.
 * @property {string} accent
 * @property {React.ComponentType} component The tab's screen.
 * @property {{ name: string, component: React.ComponentType, options?: object }[]} stackScreens
 *   Screens that cover the tabs.
 * @property {() => { badge: string, detail: string, icon?: string, onPress?: Function } | null}
 *   [useStatus] A hook for the home card's badge. Its `onPress` replaces opening the tab.
 */

/** @type {Mode[]} */
export const MODES = [sandboxMode, museMode, playMode];
