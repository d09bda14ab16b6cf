-- The database of version 1.0, with unsent work. Do not edit it to follow the code.

PRAGMA journal_mode = WAL;

CREATE TABLE IF NOT EXISTS preferences (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE IF NOT EXISTS cached_queries (
  user_id TEXT NOT NULL,
  organization_id TEXT NOT NULL,
  query_hash TEXT NOT NULL,
  cache_version INTEGER NOT NULL,
  payload TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, organization_id, query_hash)
);

CREATE TABLE IF NOT EXISTS queued_mutations (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  user_id TEXT NOT NULL,
  organization_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  payload TEXT NOT NULL,
  created_at TEXT NOT NULL,
  error TEXT
);

CREATE TABLE IF NOT EXISTS pending_uploads (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  payload TEXT NOT NULL,
  error TEXT
);

INSERT INTO queued_mutations (id, user_id, organization_id, kind, payload, created_at) VALUES (
  '00000000-0000-4000-8000-0000000000a1',
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
  'move',
  '{
    "opportunity": {
      "id": "00000000-0000-4000-8000-0000000000c1",
      "org_id": "00000000-0000-4000-8000-000000000002",
      "notice_id": "46634101000115-1-000210/2026",
      "notice": {
        "id": "46634101000115-1-000210/2026",
        "portal": "PNCP",
        "number": "90/2026",
        "title": "Papel toalha para as escolas",
        "agency": "Município de Botucatu",
        "uf": "SP",
        "municipality": "Botucatu",
        "modality": "Pregão eletrônico",
        "modality_code": 6,
        "estimated_value": "100000.00",
        "is_price_registration": false,
        "small_business_benefit": null,
        "status": "open",
        "published_at": "2026-12-28T12:00:00Z",
        "proposal_deadline": "2027-01-20T12:00:00Z",
        "challenge_deadline": "2027-01-16T02:59:59Z",
        "is_challenge_deadline_estimated": true
      },
      "stage": "monitoring",
      "assignee_id": null,
      "assignee_name": null,
      "bid_value": null,
      "awarded_value": null,
      "reason": null,
      "score": 80,
      "required_doc_types": [
        "federal"
      ],
      "pending_document_count": 0,
      "stage_log": [
        {
          "id": "00000000-0000-4000-8000-0000000000e1",
          "opportunity_id": "00000000-0000-4000-8000-0000000000c1",
          "kind": "created",
          "from_stage": null,
          "to_stage": "monitoring",
          "by_user": "00000000-0000-4000-8000-000000000001",
          "by_user_name": "Marina Duarte",
          "at": "2027-01-05T12:00:00Z"
        }
      ],
      "stage_changed_at": "2027-01-05T12:00:00Z",
      "updated_at": "2027-01-05T12:00:00Z"
    },
    "toStage": "submitted",
    "values": {
      "bid_value": "91000.00"
    },
    "userName": "Marina Duarte"
  }',
  '2027-01-06T13:00:00.000Z'
);

INSERT INTO queued_mutations (id, user_id, organization_id, kind, payload, created_at) VALUES (
  '00000000-0000-4000-8000-0000000000a2',
  '00000000-0000-4000-8000-000000000001',
  '00000000-0000-4000-8000-000000000002',
  'annotation',
  '{
    "request": {
      "body": "Exige amostra em 3 dias.",
      "parent_id": null,
      "attachment_id": null,
      "entry_name": null,
      "page": null
    },
    "noticeId": "46634101000115-1-000210/2026",
    "noticeTitle": "Papel toalha para as escolas"
  }',
  '2027-01-06T13:05:00.000Z'
);

INSERT INTO pending_uploads (id, payload) VALUES (
  '00000000-0000-4000-8000-0000000000a3',
  '{
    "id": "00000000-0000-4000-8000-0000000000a3",
    "userId": "00000000-0000-4000-8000-000000000001",
    "organizationId": "00000000-0000-4000-8000-000000000002",
    "file": {
      "uri": "file:///uploads/cndt.pdf",
      "name": "cndt.pdf",
      "mimeType": "application/pdf",
      "sizeBytes": 1024
    },
    "fields": {
      "type": "labor_certificate",
      "subtype": "cndt",
      "title": "CNDT",
      "issued_at": "2027-01-04",
      "expires_at": "2027-07-03"
    }
  }'
);

INSERT INTO pending_uploads (id, payload) VALUES (
  '00000000-0000-4000-8000-0000000000a4',
  '{
    "id": "00000000-0000-4000-8000-0000000000a4",
    "userId": "00000000-0000-4000-8000-000000000001",
    "organizationId": "00000000-0000-4000-8000-000000000002",
    "documentId": "00000000-0000-4000-8000-0000000000d1",
    "file": {
      "uri": "file:///uploads/crf.pdf",
      "name": "crf.pdf",
      "mimeType": "application/pdf",
      "sizeBytes": 1024
    },
    "fields": {
      "type": "labor_certificate",
      "subtype": "fgts",
      "title": "CRF do FGTS",
      "issued_at": "2027-01-04",
      "expires_at": "2027-02-02"
    }
  }'
);
