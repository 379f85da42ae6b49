// Shared by app.config.ts and metro.config.js, which can load only JavaScript.

/**
 * The server's address, if it is one that a release can use: phones refuse plain HTTP outside development.
 * @returns {URL | undefined}
 */
function releaseServer() {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? ''
  const url = URL.canParse(address) ? new URL(address) : undefined
  return url?.protocol === 'https:' && url.href === `${url.origin}/` ? url : undefined
}

function requireReleaseServer() {
  if (releaseServer()) return
  const given = process.env.EXPO_PUBLIC_SERVER_URL
  throw new Error(
    'A release build needs EXPO_PUBLIC_SERVER_URL: the https:// address of your server with no path, such as ' +
      `https://cargo.example.com. It is ${given ? `"${given}"` : 'not set'}. See docs/release.md.`,
  )
}

module.exports = { releaseServer, requireReleaseServer }
