import { serverUrl } from '../api/serverUrl';
import { overWebSocket, type Connect } from './link';

export const connectToServer: Connect = overWebSocket(() => new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`));
