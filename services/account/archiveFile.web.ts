export const SAVE_LABEL = 'account.export.download';

export function createArchiveFile(name: string) {
  const parts: Blob[] = [];
  let href: string | undefined;
  return {
    append: (bytes: Uint8Array) => void parts.push(new Blob([bytes.slice()])),
    async save() {
      href ??= URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    discard() {
      if (href) URL.revokeObjectURL(href);
    },
  };
}
