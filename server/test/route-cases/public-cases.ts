import { getUniformStatuses, PUBLIC } from './statuses';

export function getPublicCases({ owner, link }) {
  // The token is the only credential, so the roles hold a revoked one.
  const linkCase = {
    statuses: getUniformStatuses(410),
    rightfulUser: null,
    rightfulReply: 'Curlew',
    async prepare(_caller, isRightful) {
      if (isRightful) return { params: { token: link.fields.token } };
      const revokedLink = await owner.createLink();
      await owner.endLink(revokedLink);
      return { params: { token: revokedLink.fields.token } };
    },
  };

  return {
    'GET /openapi.json': { statuses: PUBLIC },
    'GET /config': { statuses: PUBLIC },
    'GET /health': { statuses: PUBLIC },
    'GET /ping': { statuses: getUniformStatuses(204) },
    'GET /share/:token': linkCase,
    'GET /w/:token': linkCase,
    'GET /w/:token/panel': linkCase,
  };
}
