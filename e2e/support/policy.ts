import type { BrowserContext } from '@playwright/test'

/** Makes each violation of the content policy a console error. Chromium logs none for an eval whose failure is caught. */
export async function reportViolations(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile, lineNumber }) =>
      console.error(`The policy's ${effectiveDirective} refused ${blockedURI} in ${sourceFile}:${lineNumber}`),
    )
  })
}
