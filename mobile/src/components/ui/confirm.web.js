export const confirmNow = ({ title, message }) =>
  window.confirm(message ? `${title}\n\n${message}` : title);

export default async function confirm(question) {
  return confirmNow(question);
}
