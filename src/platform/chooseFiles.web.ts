/** Opens the browser's file dialog. Call it straight from a tap, or the browser refuses. */
export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple">>,
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    hidden: true,
    ...options,
  });
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
