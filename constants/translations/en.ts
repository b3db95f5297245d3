export const en = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    confirm: 'Confirm',
    dismiss: 'Dismiss',
    loading: 'Loading',
    pin: 'PIN',
  },
  alerts: {
    alarmChannel: 'Alarms',
    watchChannel: 'Connection',
    alarm: { title: 'Alarm: {{name}}', body: 'The alarm is going off. Check the vehicle.' },
    hijackAlert: {
      title: 'Hijack-alert: {{name}}',
      body: 'The vehicle is in use without a token.',
    },
    watching: { title: 'Connected to {{name}}', body: 'You get alerts while it stays in range.' },
  },
};
