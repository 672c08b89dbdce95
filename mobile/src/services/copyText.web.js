// Over plain HTTP there is no `navigator.clipboard`. expo-clipboard then copies from a text field,
// which a sheet does not let take the focus, and reports success. A selection needs no focus.
function copyBySelecting(text) {
  const holder = document.createElement("span");
  holder.textContent = text;
  document.body.append(holder);
  window.getSelection().selectAllChildren(holder);
  const copied = document.execCommand("copy");
  holder.remove();
  return copied;
}

/** Gives whether the text is now on the clipboard. */
export async function copyText(text) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyBySelecting(text);
  }
}
