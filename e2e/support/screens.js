// Every screen, and how a parent of the sample family gets there: open `from`, then tap `tap`.
// `file` is the screen's route file in mobile/app.
const button = (name) => (page) => page.getByRole("button", { name }).first();
const tab = (name) => (page) => page.getByRole("tab", { name });
const marked = (testId) => (page) => page.getByTestId(testId);

export const SCREENS = [
  ["(tabs)/index", "/more", tab("Today")],
  ["(tabs)/calendar", "/", tab("Calendar")],
  ["(tabs)/makeups", "/", tab("Make-ups")],
  ["(tabs)/tuition", "/", tab("Tuition")],
  ["(tabs)/more", "/", tab("More")],
  ["event/add", "/", button("Add event")],
  ["event/[id]", "/", marked("item-piano")],
  ["event/edit", "/event/piano-pickup", button(/^Edit/)],
  ["overlap", "/", marked("overlap-banner")],
  ["sort-out", "/overlap", button(/^Sort out/)],
  ["busy/index", "/more", button(/^Busy times/)],
  ["busy/add", "/busy", button("아빠: Dates away")],
  ["busy/[id]", "/busy", button("근무")],
  ["inbox", "/", button(/^Inbox/)],
  ["makeup/[id]", "/makeups", button(/^Schedule/)],
  ["child/index", "/more", button(/^Children/)],
  ["child/add", "/child", button("Add child")],
  ["child/[id]", "/child", button("김민준")],
  ["child/bell", "/child/minjun", button(/^Bell times/)],
  ["academy/index", "/more", button(/^Academies/)],
  ["academy/add", "/academy", button("Add academy")],
  ["academy/[id]", "/academy", button("소리샘 피아노")],
  ["breaks/index", "/more", button(/^Holidays/)],
  ["breaks/add", "/breaks", button("Add a break")],
  ["exam/index", "/more", button(/^Exams/)],
  ["exam/add", "/exam", button("Add an exam")],
  ["exam/[id]", "/exam", button("중간고사")],
  ["arrivals", "/more", button(/^Arrival alerts/)],
  ["share", "/more", button(/^Share/)],
  ["scan", "/more", button(/^Scan/)],
  ["export", "/more", button(/^Export/)],
  ["members", "/more", button(/^Members/)],
  ["plan", "/more", button(/^Family plan/)],
  ["settings", "/more", button(/^Settings/)],
  ["account", "/more", button(/^Account/)],
  ["licences", "/more", button(/^Licences/)],
].map(([file, from, tap]) => ({ file, from, tap }));
