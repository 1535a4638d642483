import { DeviceEventEmitter } from 'react-native';
import { openSocket } from './openSocket';

// As Android's WebSocketModule does, this knows a socket only once it has opened.
const mockSockets = { connecting: [], open: new Set() };
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: (_url, _protocols, _options, id) => mockSockets.connecting.push(id),
    close: (_code, _reason, id) => mockSockets.open.delete(id),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));
globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;

function connect() {
  const id = mockSockets.connecting.shift();
  mockSockets.open.add(id);
  DeviceEventEmitter.emit('websocketOpen', { id });
  return id;
}

test('a socket delivers until it is closed', () => {
  const socket = openSocket('ws://localhost/live');
  const heard = [];
  socket.addEventListener('message', ({ data }) => heard.push(data));
  DeviceEventEmitter.emit('websocketMessage', { id: connect(), type: 'text', data: 'hello' });
  expect([heard, mockSockets.open.size]).toEqual([['hello'], 1]);
  socket.close();
  expect(mockSockets.open.size).toBe(0);
});

test('a socket that is closed while connecting does not stay open', () => {
  openSocket('ws://localhost/live').close();
  connect();
  expect(mockSockets.open.size).toBe(0);
});
