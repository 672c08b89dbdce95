export default {
  title: "Arrival alerts",
  toggle: "Arrival alerts",
  toggleHint: "Tell the family when I come within 150 m of an academy",
  openSettings: "Open Settings",
  explain: {
    title: "Turn on arrival alerts",
    what: "When you reach an academy that has a pin, your family gets one notice. If nothing is on there, it goes quietly to their inbox.",
    privacy: "Only the academy and the time are sent. Your position never leaves this phone.",
    phone: "This needs precise location, also while the app is closed. You will be asked next.",
    browser:
      "In a browser this works only while the page is open. You will be asked for location next.",
    continue: "Continue",
    always: {
      title: "One more step",
      message:
        "To notice an arrival with the app closed, choose “Always” or “Allow all the time” next.",
      action: "Continue",
    },
  },
  problems: {
    denied: {
      title: "Location permission is off",
      message:
        "Arrival alerts and “Use my location” need it. Allow it in Settings, then try again.",
    },
    notAlways: {
      title: "Location is allowed only while using the app",
      message:
        "An arrival would be missed with the app closed. Set location to “Always”, then turn alerts on again.",
    },
    approximate: {
      title: "Precise location is off",
      message:
        "An approximate location cannot tell 150 m. Turn on precise location, then try again.",
    },
    locationOff: {
      title: "This phone's location is off",
      message: "Turn on location services, then try again.",
    },
    browserDenied: {
      title: "Location permission is off",
      message: "Allow location for this site from the icon beside the address bar, then try again.",
    },
    insecure: {
      title: "This address cannot use location",
      message:
        "A browser gives location only to an https address. “I've arrived” on a ride still works.",
    },
    expoGo: {
      title: "Expo Go cannot watch in the background",
      message:
        "Arrival alerts need a development or release build. “I've arrived” on a ride still works.",
    },
    failed: {
      title: "This phone could not start watching",
      message: "It tries again whenever you open the app.",
    },
    noFix: {
      title: "Your location could not be found",
      message: "Try again outdoors, or tap the map.",
    },
  },
  notices: {
    channel: "Family notices",
    view: "View",
    off: "Notifications are off",
    offHint: "Arrivals and briefings will show only inside the app.",
    allow: "Turn on notifications",
  },
  byHand: {
    action: "I've arrived",
    sent: "Your family has been told",
    waiting: "Arrival saved. It goes as soon as there is a connection.",
    refused: "This could not be sent. Arrival alerts says why.",
  },
  status: {
    deliveries: "Sending",
    lastSent: "Last arrival sent",
    noneSent: "None from this phone yet",
    unsent: "Not sent yet",
    sendNow: "Send now",
    refused: "This arrival was not accepted",
    deletedAcademy: "A deleted academy",
    test: "Send a test alert",
    lateHint:
      "Your family hears at once while their app is open. With it closed, the notice comes late or when they next open it, with the time you arrived.",
  },
  refusals: {
    futureArrival: "Its time is in the future. Check this phone's clock.",
    staleArrival: "It is more than 60 days old.",
    unknownReference: "The academy has been deleted.",
  },
  watch: {
    watched: "Watching",
    off: "Pinned · alerts are off",
    muted: "Muted for you",
    noPin: "No pin. Tap to add one.",
    overLimit: "Over this phone's limit of {{limit}} places. Watched as its class gets closer.",
    mute: "Mute",
    unmute: "Unmute",
    muteHint: "Mute an academy next to home or work. Only your own arrivals there stop.",
    emptyHint: "Add an academy and pin it on the map.",
  },
  academy: {
    list: "Academies",
    add: "Add academy",
    edit: "Edit academy",
    empty: "No academies yet",
    emptyHint: "An academy holds its fee, due day and the pin for arrival alerts.",
    dues: "{{fee}} · due day {{dueDay}}",
    leftOn: "Left from {{date}}",
    noPin: "No pin",
    name: "Name",
    nameExample: "e.g. Piano Academy",
    address: "Address",
    location: "Location",
    locationHint: "Arrival alerts use this pin.",
    fee: "Monthly fee (won)",
    feeChange: {
      title: "Change overdue months too?",
      keep: "From the next due day",
      keepHint: "Overdue months keep their amounts.",
      correct: "Overdue months too",
      correctHint: "Each becomes {{fee}}.",
    },
    dueDay: "Due day (1–28)",
    color: "Colour",
    delete: "Delete academy",
    deleteTitle: "Delete {{name}}?",
    deleteEnds: "Its tuition and arrival alerts go with it.",
    deleteKeeps:
      "Its classes ({{classes}}) and their rides stay on the clock. To end those too, leave the academy instead.",
    deleted: "Deleted {{name}}",
  },
  map: {
    title: "Map",
    open: "Choose on the map",
    pinned: "Pinned",
    remove: "Remove the pin",
    pick: "Choose a location",
    hint: "Tap the map to place the pin",
    fencedHint: "Tap the map. The circle is 150 m.",
    choose: "Use this location",
    locate: "Use my location",
    coordinates: "Or paste coordinates",
    example: "e.g. 37.4979, 127.0605",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    loading: "Loading the map",
    failed: "The map could not be opened",
    failedHint: "Your location and pasted coordinates still work.",
    retry: "Retry",
    problems: {
      empty: "Tap the map, or paste coordinates.",
      unreadable: "Enter a latitude and longitude like 37.4979, 127.0605.",
    },
  },
  licences: {
    title: "Licences",
    map: "Map",
    mapNote:
      "The map is OpenStreetMap data, filtered and simplified, under the Open Database Licence. A build without map tiles takes town names from GeoNames.",
    school: "Timetables, meals and school calendars",
    scan: "Timetable scan",
    app: "App",
  },
};
