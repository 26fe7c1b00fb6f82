export const healthRoutes = (app, { health }) => {
  app.get('/health', async (request, response) => response.json(await health.check()));
};
