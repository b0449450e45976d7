/** Only a browser maker's push service can wake a closed page. */
export async function checkWhileClosed(_wanted: boolean): Promise<void> {}
