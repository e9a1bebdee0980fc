import type { SharedFile } from '@/platform/sharing.types';

const addresses: string[] = [];

export function clearSharedFiles(): void {
  addresses.splice(0).forEach(address => URL.revokeObjectURL(address));
}

/** Downloads the file. */
export async function shareFile({
  name,
  mimeType,
  content
}: SharedFile): Promise<void> {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.download = name;
  link.click();
  addresses.push(link.href);
}
