export default `
  create table installation (
    samples text not null check (samples in ('absent', 'present', 'barred'))
  );
  insert into installation values ('absent');

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    locale text not null default 'system',
    units text not null default 'km',
    upload_count integer not null default 0,
    pro_purchased_at timestamptz(3),
    test_pro_purchased_at timestamptz(3),
    is_sample boolean not null default false,
    created_at timestamptz(3) not null default now()
  );

  create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    is_local boolean not null,
    expires_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    email text primary key,
    code_hash bytea not null,
    tries integer not null,
    expires_at timestamptz not null
  );

  create table quotas (
    key_hash bytea primary key,
    used integer not null,
    expires_at timestamptz not null
  );
`;
