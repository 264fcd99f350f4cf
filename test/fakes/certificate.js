import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Returns a self-signed { key, cert } for 127.0.0.1. Clients trust it through NODE_EXTRA_CA_CERTS. */
export async function generateCertificate() {
  const pems = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key: pems.private, cert: pems.cert };
}
