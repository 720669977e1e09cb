// SCAFFOLD
export function PoolPrompts() {
  return null;
}
