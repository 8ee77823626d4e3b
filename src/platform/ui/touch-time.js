// When the touch that a gesture's callback is handling took place. A busy page handles it much later.
export const touchTimeMs = () => window.event?.timeStamp ?? performance.now()
