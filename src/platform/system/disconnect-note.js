export const DISCONNECT_NOTE = 'Always on in the phone app. A browser cannot tell when headphones disconnect.'
