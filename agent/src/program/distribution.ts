/** The entries of the built directory. */
export const SUPERVISOR_FILE_NAME = 'boothline-agent.js';
export const WORKER_FILE_NAME = 'worker.js';
export const PRINTER_COMMAND_FILE_NAME = 'printer.js';
export const SETUP_PAGE_DIRECTORY_NAME = 'setup';
export const DISPLAY_PAGE_DIRECTORY_NAME = 'display';
/** V8's default heap and optimizing compiler add 40 MB to a worker that knows 20,000 photos. */
export const WORKER_NODE_OPTIONS = ['--optimize-for-size', '--no-opt'];
