// The values that the app keeps in IndexedDB.

// Runs in the page. Without `text` it reads.
const access = ({ key, text }) => new Promise((resolve, reject) => {
  const opening = window.indexedDB.open('spatial-sound-mixer')
  opening.onerror = () => reject(opening.error)
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('values', 'readwrite')
    const request = text ? transaction.objectStore('values').put(text, key) : transaction.objectStore('values').get(key)
    transaction.oncomplete = () => resolve(request.result)
    transaction.onabort = () => reject(transaction.error)
    opening.result.close()
  }
})

// Undefined until the app has saved it.
export const storedValue = async (app, key = 'document-1') =>
  JSON.parse(await app.page.evaluate(access, { key }) ?? '{}').rawData

export const storeValue = (app, rawData, key = 'document-1') =>
  app.page.evaluate(access, { key, text: JSON.stringify({ rawData }) })
