// A browser never wakes a closed page.
export function definePeriodicTask() {}
export async function startPeriodicTask() {}
export async function stopPeriodicTask() {}
