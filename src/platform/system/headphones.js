// A page is not told which output is in use unless it asks for the microphone, and it gets no earphone sensors.
const never = () => () => {}

export const watchDisconnect = never
export const watchYaw = never
export const trackYaw = never
