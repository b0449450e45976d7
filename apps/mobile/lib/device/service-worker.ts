/** An installed app has its files on the phone. */
export function keepAppOnDevice(): undefined {}
