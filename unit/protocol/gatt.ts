export const SERVICE_UUID = '8f1d0001-6c3b-4e0a-9a57-3d2b7c41e5a9';
/** Phone to unit. Written with response, over an encrypted link. */
export const WRITE_UUID = '8f1d0002-6c3b-4e0a-9a57-3d2b7c41e5a9';
/** Unit to phone. Notifies, over an encrypted link. */
export const NOTIFY_UUID = '8f1d0003-6c3b-4e0a-9a57-3d2b7c41e5a9';

export const SMALLEST_MTU = 23;
/** Large enough for any frame to travel in one packet. */
export const PREFERRED_MTU = 185;
