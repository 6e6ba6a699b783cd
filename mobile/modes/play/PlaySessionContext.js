export function PlaySessionProvider({ children }) {
  return children;
}
