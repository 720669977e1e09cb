// SCAFFOLD
export function ShareInSheet() {
  return null;
}
