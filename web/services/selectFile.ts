/** Opens the browser's file dialog. Resolves to null when the user cancels. */
export function selectFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;
    const finishSelection = () => {
      resolve(input.files?.[0] ?? null);
      input.remove();
    };
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    // Safari on iOS fires no events on a detached input.
    document.body.append(input);
    input.click();
  });
}
