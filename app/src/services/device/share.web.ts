import type {Poster, ShareContent, ShareOutcome, TextFile} from './types';

const PRINT_STYLE = `
  #poster { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#poster) { display: none !important }
    #poster { display: flex; justify-content: center; zoom: 1.6; print-color-adjust: exact }
  }`;

/** `navigator.clipboard` is missing on plain HTTP; this works on every origin. */
const copy = (text: string): boolean => {
  const fill = (event: ClipboardEvent): void => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  // Safari fires no copy event unless something is selected.
  const selection = window.getSelection();
  selection?.selectAllChildren(document.body);
  document.addEventListener('copy', fill);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  selection?.removeAllRanges();
  return copied;
};

export const shareText = async ({
  title,
  message,
  url,
}: ShareContent): Promise<ShareOutcome> => {
  if (typeof navigator.share === 'function') {
    return navigator.share({title, text: message, url}).then(
      () => 'shared',
      () => 'cancelled',
    );
  }
  return copy([message, url].filter(Boolean).join('\n'))
    ? 'copied'
    : 'cancelled';
};

export const shareFile = async (file: TextFile): Promise<ShareOutcome> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.text], {type: file.mimeType}));
  link.download = file.name;
  link.click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return 'downloaded';
};

export const posterAction: 'Print' | 'Share' = 'Print';

/** Prints a copy of the view, since the app's scroll panes would clip it. */
export const printPoster = async ({view}: Poster): Promise<void> => {
  if (!(view instanceof HTMLElement)) {
    return;
  }
  document.getElementById('poster')?.remove();
  const page = document.createElement('div');
  const style = document.createElement('style');
  page.id = 'poster';
  style.textContent = PRINT_STYLE;
  page.append(style, view.cloneNode(true));
  // First in the page, so that the copy's SVG ids win over the hidden original's.
  document.body.prepend(page);
  window.addEventListener('afterprint', () => page.remove(), {once: true});
  window.print();
};
