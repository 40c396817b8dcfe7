/**
 * Tunes the Firestore emulators that this process and its workers start. A test run is too short to
 * repay the JVM's optimizing compiler and its concurrent garbage collector.
 */
export function configureTestJvm(): void {
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
}
