/** Adds nothing to app.json; it stops a release build that could not reach its server safely. */
export default function validateConfig({ config }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the HTTPS address of the Orthant server, but it is ${JSON.stringify(apiUrl) ?? 'not set'}. ` +
        'For development, use `npm run dev`.',
    );
  }
  return config;
}
