// firebase-functions writes a debug line for every callable and has no log level setting. It
// captures `console.debug` when it loads, so this module must be imported before it.
console.debug = () => {};
