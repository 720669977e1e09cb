// SCAFFOLD
export function SearchSettings() {
  return null;
}
