// A stand-in for the agent that a test can kill.
import { silentLogger } from '../../../../dev/booths/silentLogger';
import { createBrowserDisplayWindow } from '../window/browserDisplayWindow';

const [profileDirectory = '', url = ''] = process.argv.slice(2);
createBrowserDisplayWindow({ profileDirectory, logger: silentLogger }).show(url, 'fullScreen', 1);
