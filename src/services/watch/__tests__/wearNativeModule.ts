import { DeviceEventEmitter, NativeModules } from 'react-native';

// Import this file before the library, which reads its native module at import.
const sendNativeMessage = jest.fn();
NativeModules.WearConnectivity = { sendMessage: sendNativeMessage };

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners('message');
  sendNativeMessage
    .mockReset()
    .mockImplementation((_message, onSuccess) =>
      onSuccess('message sent to client with nodeID: 1'),
    );
});

export function listSentMessages() {
  return sendNativeMessage.mock.calls.map(([message]) => message);
}

export function failNativeSends(errorText) {
  sendNativeMessage.mockImplementation((_message, _onSuccess, onError) => onError(errorText));
}

/** Emits the event of the patched WearConnectivityMessageClient.onMessageReceived. */
export function receiveNativeMessage(message) {
  DeviceEventEmitter.emit('message', { ...message, event: 'message' });
}
