// Runs the proxy configurations of the manual, changing only their ports, host name and certificate.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MANUAL = readFileSync(new URL('../../docs/self-hosting.md', import.meta.url), 'utf8');
const NGINX_BUFFERS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

interface Ports {
  proxy: number;
  server: number;
}

function fromManual(language: string, ports: Ports): string {
  const block = MANUAL.split(`\`\`\`${language}\n`)[1]!.split('```')[0]!;
  return block.replace('127.0.0.1:3000', `127.0.0.1:${ports.server}`);
}

function caddy(folder: string, ports: Ports): string[] {
  const options = [
    'admin off',
    'default_bind 127.0.0.1',
    'auto_https disable_redirects',
    'local_certs',
    'skip_install_trust',
  ];
  const site = fromManual('caddyfile', ports).replace(
    'split.example.com',
    `localhost:${ports.proxy}`,
  );
  writeFileSync(join(folder, 'Caddyfile'), `{\n${options.join('\n')}\n}\n${site}`);
  return ['run'];
}

function nginx(folder: string, ports: Ports): string[] {
  const certify =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', certify.split(' '), { cwd: folder, stdio: 'ignore' });
  const site = fromManual('nginx', ports)
    .replace('listen 443', `listen 127.0.0.1:${ports.proxy}`)
    .replaceAll('/etc/letsencrypt/live/split.example.com', folder)
    .replace('split.example.com', 'localhost');
  const buffers = NGINX_BUFFERS.map((name) => `${name}_temp_path ${name};`).join('\n');
  const file = join(folder, 'nginx.conf');
  writeFileSync(file, `daemon off; pid nginx.pid; events {} http { ${buffers}\n${site} }`);
  return ['-p', folder, '-c', file, '-e', 'stderr'];
}

const PROXIES = { caddy, nginx };

/** Starts one on loopback, with HTTPS, and gives a function that stops it. */
export async function startReverseProxy(
  name: keyof typeof PROXIES,
  ports: Ports,
): Promise<() => Promise<void>> {
  const folder = mkdtempSync(join(tmpdir(), `${name}-`));
  // Started by root, nginx serves as another user.
  chmodSync(folder, 0o755);
  const child = spawn(name, PROXIES[name](folder, ports), {
    cwd: folder,
    env: { PATH: `${process.env.PATH}:/usr/sbin`, HOME: folder },
    stdio: 'ignore',
  });
  const closed = new Promise((resolve) => child.on('close', resolve));
  await once(child, 'spawn');
  return async () => {
    child.kill();
    await closed;
    rmSync(folder, { recursive: true });
  };
}
