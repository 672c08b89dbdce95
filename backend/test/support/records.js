export const weeklyClass = (child, fields) => ({
  childId: child.id,
  kind: "academy",
  title: "피아노",
  weekdays: [1],
  startsOn: "2027-03-01",
  start: "15:00",
  end: "16:00",
  ...fields,
});

/** A ride every Thursday, unless `fields` give a date or other weekdays. */
export const ride = (child, driver, start, end, fields) => ({
  childId: child.id,
  kind: "ride",
  title: "픽업",
  weekdays: fields?.date ? null : [4],
  start,
  end,
  driverMemberId: driver?.member.id,
  ...fields,
});

/** One record in every collection that parents edit, by the collection's name. */
export async function addOneOfEach(parent) {
  const children = await parent.post("/children", { name: "김민준" });
  const childId = children.id;
  const academies = await parent.post("/academies", { name: "한빛음악", monthlyFee: 187_000 });
  const events = await parent.post("/events", ride(children, parent, "15:00", "15:30"));
  const day = { eventId: events.id, date: "2027-03-11" };
  return {
    children,
    academies,
    events,
    exceptions: await parent.post("/exceptions", { ...day, start: "15:10" }),
    breaks: await parent.post("/breaks", { from: "2027-08-01", to: "2027-08-05" }),
    absences: await parent.post("/absences", { ...day, childId, date: "2027-03-18" }),
    busyTimes: await parent.post("/busyTimes", { memberId: parent.member.id, from: "2027-08-01" }),
    acceptedProblems: await parent.post("/acceptedProblems", { ...day, childId, start: "15:30" }),
    payments: await parent.post("/payments", {
      academyId: academies.id,
      periodMonth: "2027-03",
      amount: 187_000,
    }),
    exams: await parent.post("/exams", { childId, title: "수학 단원평가", date: "2027-04-02" }),
  };
}
