/** Makes Metro build the app once, so that no test's timeout includes the first build. */
export default async function warmUpDevServer({ projects }) {
  const { baseURL } = projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundleUrl] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(new URL(bundleUrl, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The app failed to bundle: ${body.slice(0, 2000)}`);
}
