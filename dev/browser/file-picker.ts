import type { FilePicker, PickedFile } from '@/lib/platform/file-picker';

function pickFiles(options: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve) => {
    const resolveFiles = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickImages: () => pickFiles({ accept: 'image/*,.heic,.heif', multiple: true }),
    pickPdf: async () => (await pickFiles({ accept: 'application/pdf', multiple: false }))[0] ?? null,
  };
}
