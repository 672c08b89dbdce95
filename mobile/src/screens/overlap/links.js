export const problemLink = ({ date, key }) => ({
  pathname: "/overlap",
  params: { date, pair: key },
});

export const sortOutLink = (from, to = from) => ({ pathname: "/sort-out", params: { from, to } });
