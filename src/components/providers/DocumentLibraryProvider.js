export function DocumentLibraryProvider({ children }) {
  return children;
}
