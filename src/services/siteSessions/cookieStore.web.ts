/** The web build has no built-in browser, so it stores no site cookies. */
export async function deleteSiteCookies(): Promise<void> {}

export async function deleteAllCookies(): Promise<void> {}
