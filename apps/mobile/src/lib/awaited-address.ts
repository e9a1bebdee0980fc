let address: string | undefined;

/** Keeps an address, such as `/app/gear`, to open once the main screens are allowed. */
export function openWhenSignedIn(next: string | undefined): void {
  address = next;
}

export function awaitedAddress(): string | undefined {
  return address;
}
