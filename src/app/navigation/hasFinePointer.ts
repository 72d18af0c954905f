/** Phones and tablets are treated as touch screens. */
export function hasFinePointer(): boolean {
  return false;
}
