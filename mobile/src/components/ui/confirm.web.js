export default async function confirm({ title, message }) {
  return window.confirm(message ? `${title}\n\n${message}` : title);
}
