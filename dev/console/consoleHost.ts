/**
 * Each preview device is a subdomain of this host, which makes its iframe same-site. Under plain
 * `localhost` it is cross-site, and a browser that blocks third-party cookies denies it storage.
 */
export const CONSOLE_HOST = 'beckon.localhost';
