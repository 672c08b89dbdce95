import { NOW, renderApp } from "./support/renderApp";

import { act, fireEvent, screen } from "expo-router/testing-library";
import { Alert, Share } from "react-native";

import { arrivalState } from "@/services/arrivals/state";
import { saveChanges } from "@/services/edits.service";
import { chooseLanguage } from "@/services/session.service";
import { selectMe, store } from "@/store";
import { sessionUpdated } from "@/store/slices/session";
import { statusChanged } from "@/store/slices/status";

// A handler may wait for an answer from the person, so its promise is not awaited.
async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(async () => {});
}
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const notice = (id, fields) => ({
  collection: "notifications",
  id,
  fields: {
    memberId: "mom",
    type: "fromTheFuture",
    body: `Notice ${id}`,
    date: "2027-03-12",
    createdAt: new Date(NOW).toISOString(),
    read: false,
    ...fields,
  },
});

test.each([
  ["/more", "Members and invites", "구성원과 초대"],
  ["/inbox", "Nothing here yet", "아직 알림이 없어요"],
  ["/members", "Invite guardian", "보호자 초대"],
  ["/plan", "No payment is taken in this version.", "이 버전에서는 실제로 결제되지 않아요."],
  ["/settings", "Morning briefing", "아침 브리핑"],
  ["/account", "Change password", "비밀번호 변경"],
  ["/nowhere", "There is no such page", "없는 페이지예요"],
])("%s renders in both languages", async (url, english, korean) => {
  await renderApp(url);
  expect(screen.getByText(english)).toBeOnTheScreen();
  await act(async () => chooseLanguage("ko"));
  expect(screen.getByText(korean)).toBeOnTheScreen();
});

test("Sign-in names bad input and a missing server, and keeps what was typed", async () => {
  await renderApp("/more", { as: null });
  expect(screen).toHavePathname("/sign-in");
  type("Email", "mom@");
  type("Password", "secret");
  await press("Sign in");
  expect(screen.getByText("Enter an email address.")).toBeOnTheScreen();

  type("Email", "mom@example.com");
  await press("Sign in");
  expect(await screen.findByText(/EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("secret")).toBeOnTheScreen();
});

test("an account without a family is asked to create or join one", async () => {
  await renderApp("/sign-in", { as: null });
  const account = { userId: "new", email: "new@example.com", memberId: null };
  await act(async () => store.dispatch(sessionUpdated({ token: "token", account })));
  expect(screen).toHavePathname("/family");
  type("Invite code", "abc");
  await press("Join family");
  expect(screen.getByText("An invite code is 8 letters and digits.")).toBeOnTheScreen();
});

test("Mark all read works offline, on a type of notice that the app does not know", async () => {
  await renderApp("/inbox", { records: [notice("a"), notice("b"), notice("c", { read: true })] });
  expect(screen.getByText("Notice a")).toBeOnTheScreen();
  expect(screen.getByText("2 unread")).toBeOnTheScreen();
  await press("Mark all read");
  expect(screen.getByText("0 unread")).toBeOnTheScreen();
});

test("a guardian's invitation goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const fields = { name: "민준이네", plan: "plus", planExpiresAt: "2028-01-01T00:00:00Z" };
  const family = {
    collection: "family",
    id: "family",
    fields: { ...fields, guardianInviteCode: "WXYZ6789", invitesExpireAt: "2027-03-17T05:00:00Z" },
  };
  await renderApp("/members", { plus: true, records: [family] });
  await press(/Invite guardian/);
  await press("Share invitation");
  expect(share.mock.calls[0][0].message).toMatch(/민준이네.*WXYZ 6789 by Wed 17 Mar 14:00/);
});

test("offline, a lapsed code is not shown", async () => {
  const fields = { name: "민준이네", plan: "plus", planExpiresAt: "2028-01-01T00:00:00Z" };
  const codes = { guardianInviteCode: "WXYZ6789", invitesExpireAt: "2027-03-09T05:00:00Z" };
  const records = [{ collection: "family", id: "family", fields: { ...fields, ...codes } }];
  await renderApp("/members", { plus: true, records });
  await press(/Invite guardian/);
  expect(screen.getByText(/The last code has lapsed/)).toBeOnTheScreen();
  expect(screen.queryByTestId("invite-code")).toBeNull();
});

test("the founder has no Remove button", async () => {
  await renderApp("/members", { as: "dad", plus: true });
  expect(screen.queryByLabelText("Remove 엄마")).toBeNull();
  expect(screen.getByLabelText("Remove 할머니")).toBeOnTheScreen();
});

test("a guardian sees nothing to edit, and nothing at all once the plan ends", async () => {
  await renderApp("/more", { as: "grandma", plus: true });
  for (const name of ["Children", "Tuition", "Family plan"])
    expect(screen.queryByText(name)).toBeNull();
  await press(/Members and invites/);
  expect(screen.queryByText("Invite parent")).toBeNull();
  expect(screen.queryByLabelText("Remove 엄마")).toBeNull();

  jest.setSystemTime(Date.parse("2028-01-02T00:00:00Z"));
  await act(async () => store.dispatch(sessionUpdated({})));
  expect(screen.getByText("The family plan has ended")).toBeOnTheScreen();
});

test("a briefing time is checked, then saved in its clean form", async () => {
  await renderApp("/settings");
  type("Morning briefing", "25:00");
  await press("Save");
  expect(screen.getByText("Enter a time from 00:00 to 23:59.")).toBeOnTheScreen();
  type("Morning briefing", "645");
  await press("Save");
  expect(selectMe(store.getState()).settings.briefingTime).toBe("06:45");
});

test("signing out with unsent edits asks first", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await renderApp("/account");
  type("Your name in the family", "민준 엄마");
  await press("Save");
  await press("Sign out");
  const [title, , [, signOut]] = alert.mock.calls[0];
  expect(title).toBe("Sign out and lose unsent edits?");
  await act(async () => signOut.onPress());
  expect(screen).toHavePathname("/sign-in");
});

test("signing out with an unsent arrival asks first", async () => {
  const alert = jest.spyOn(Alert, "alert");
  await renderApp("/account");
  const unsent = [{ id: "a", academyId: "piano", arrivedAt: new Date(NOW).toISOString() }];
  await act(() => arrivalState.update({ unsent }));
  await press("Sign out");
  await act(async () => alert.mock.lastCall[2][1].onPress());
  expect(alert.mock.lastCall[0]).toBe("Sign out before your arrival is sent?");
  await act(async () => alert.mock.lastCall[2][0].onPress());
  expect(screen).toHavePathname("/account");
  await act(() => arrivalState.clear());
});

test("unsent edits, refused edits and a failed write are all shown", async () => {
  await renderApp("/more");
  expect(screen.getByText("Offline · 1 unsent")).toBeOnTheScreen();

  const fields = { childId: "minjun", title: "받아쓰기", date: "2027-02-30" };
  await act(async () => saveChanges([{ collection: "exams", id: "quiz", fields }]));
  expect(screen.getByTestId("toast")).toHaveTextContent(/Edits not saved: 1/);
  await press(/There is no such date/);
  expect(screen.getByText("Exam · 받아쓰기")).toBeOnTheScreen();
  await press("Got it");
  expect(screen.queryByTestId("refused-edits")).toBeNull();

  await act(async () => store.dispatch(statusChanged({ storageFailed: true })));
  expect(screen.getByTestId("storage-failed")).toBeOnTheScreen();
});

test("a plan refusal opens the offer", async () => {
  await renderApp("/more");
  await act(async () => store.dispatch(statusChanged({ planRefusal: { reason: "planRequired" } })));
  expect(screen).toHavePathname("/plan");
  expect(screen.getByText("This needs the family plan.")).toBeOnTheScreen();
});

test("a screen that throws gives way to the error screen", async () => {
  const log = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp("/inbox", { records: [notice("broken", { type: "briefing" })] });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  log.mockRestore();
});
