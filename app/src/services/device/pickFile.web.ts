import type {PickedFile} from './types';

const toPicked = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  upload: {data: file, headers: {'Content-Type': 'application/octet-stream'}},
});

export const pickFile = (): Promise<PickedFile | null> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPicked(file) : null);
    };
    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari loses the choice made in an input that is not in the page.
    document.body.append(input);
    input.click();
  });
