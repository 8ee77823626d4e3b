// A browser lets a hidden page work as hard as it likes.
export async function untilHeavyWorkIsSafe () {}
