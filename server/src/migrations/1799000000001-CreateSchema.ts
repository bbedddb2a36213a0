import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799000000001 implements MigrationInterface {
  name = 'CreateSchema1799000000001';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "kind" text NOT NULL DEFAULT 'account',
                "email" text,
                "displayName" text NOT NULL DEFAULT '',
                "level" smallint NOT NULL DEFAULT '3',
                "avatarId" text,
                "photoUrl" text,
                "role" text NOT NULL DEFAULT 'player',
                "look" smallint NOT NULL DEFAULT '1',
                "locale" text NOT NULL DEFAULT 'en',
                "pushToken" text,
                "mergedIntoId" uuid,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
                CONSTRAINT "CHK_53dbf9eddbc4c972d163165259" CHECK (
                    level BETWEEN 1 AND 7
                ),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dc6119acd12382e13fdcba52a7" ON "users" ("mergedIntoId")
            WHERE "mergedIntoId" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "clubs" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "bookingMode" text NOT NULL,
                "lat" double precision,
                "lng" double precision,
                "courts" smallint NOT NULL,
                "phone" text NOT NULL DEFAULT '',
                "contactEmail" text,
                "openingHours" jsonb NOT NULL DEFAULT '[]',
                "rateFils" integer,
                "messageTemplate" text NOT NULL DEFAULT '',
                "createdBy" uuid NOT NULL,
                CONSTRAINT "CHK_36e92727b88ce25eee80054df8" CHECK (
                    courts BETWEEN 1 AND 64
                ),
                CONSTRAINT "PK_bb09bd0c8d5238aeaa8f86ee0d4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4b203df4cda3893de09a8257c4" ON "clubs" ("contactEmail")
            WHERE "contactEmail" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fb4bc497bfa8b8d75e67f6049a" ON "clubs" ("createdBy")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_94224c32237e62fdf08a6d7d7a" ON "clubs" ("bookingMode", "name", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rules" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "maxPerCourt" smallint NOT NULL,
                "cutoffHours" smallint NOT NULL,
                "lateTiers" jsonb NOT NULL,
                "noShowFeeFils" integer NOT NULL,
                "offerWaivesFee" boolean NOT NULL,
                "allowGuests" boolean NOT NULL,
                CONSTRAINT "CHK_84fa09f542f9f934a6d4bd252b" CHECK (
                    "maxPerCourt" BETWEEN 2 AND 6
                    AND "cutoffHours" >= 0
                    AND "noShowFeeFils" >= 0
                ),
                CONSTRAINT "PK_10fef696a7d61140361b1b23608" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "groups" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "ownerId" uuid NOT NULL,
                "rulesId" uuid NOT NULL,
                "memberCount" integer NOT NULL DEFAULT '0',
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_659d1483316afb28afd3a90646e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "groupId" uuid,
                "hostId" uuid,
                "clubId" uuid NOT NULL,
                "rulesId" uuid NOT NULL,
                "start" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "durationMin" smallint NOT NULL,
                "courts" smallint NOT NULL,
                "courtNumbers" smallint array,
                "cutoff" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "opensAt" TIMESTAMP(3) WITH TIME ZONE,
                "courtCostFils" integer NOT NULL,
                "state" text NOT NULL,
                "isRollCallDue" boolean NOT NULL DEFAULT false,
                "nextTransitionAt" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "CHK_caf06bf2a01e4d3b3cedac1cf2" CHECK (
                    cutoff <= start
                    AND courts BETWEEN 1 AND 16
                    AND "durationMin" > 0
                    AND "courtCostFils" >= 0
                ),
                CONSTRAINT "CHK_0ad3ff64f32c511627d5619aee" CHECK (("groupId" IS NULL) <> ("hostId" IS NULL)),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6dd2ebb5d6d9487172e5f208e0" ON "sessions" ("nextTransitionAt")
            WHERE "nextTransitionAt" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c6ce35322832d5165efef999fe" ON "sessions" ("start")
            WHERE state IN ('open', 'locked')
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8ed0c0c712f0074cbca81cf164" ON "sessions" ("clubId", "start")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_559d858bb552f49a5a56331135" ON "sessions" ("groupId", "start")
        `);
    await queryRunner.query(`
            CREATE TABLE "auth_tokens" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "userId" uuid NOT NULL,
                "tokenHash" text NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_323c4ca6708c6a8b81af2b4ee06" UNIQUE ("tokenHash"),
                CONSTRAINT "PK_41e9ddfbb32da18c4e85e45c2fd" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c25fb956ebada4b256501585cc" ON "auth_tokens" ("userId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3f15c629d1a555fc924f74d301" ON "auth_tokens" ("expiresAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "groupId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "role" text NOT NULL,
                "foldedName" text NOT NULL DEFAULT '',
                "joinedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_1b73e5ee75de28dea0b6172841d" PRIMARY KEY ("groupId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_187d573e43b2c2aa3960df20b7" ON "memberships" ("userId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_97c164c479270fb184595df486" ON "memberships" ("groupId", "foldedName", "userId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_eb0ed3422aa2370747c2d5bc86" ON "memberships" ("groupId", "role", "foldedName", "userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "game_memberships" (
                "sessionId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "role" text NOT NULL,
                CONSTRAINT "PK_5b365db28810a0aaae2815a7861" PRIMARY KEY ("sessionId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_95a2fbe9d5e5344bbce7bb3362" ON "game_memberships" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "invites" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "code" text NOT NULL,
                "groupId" uuid,
                "sessionId" uuid,
                "clubId" uuid,
                "playerId" uuid,
                "createdBy" uuid NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "revoked" boolean NOT NULL DEFAULT false,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "UQ_33fd8a248db1cd832baa8aa25bf" UNIQUE ("code"),
                CONSTRAINT "CHK_2761003735d8f49f84ddbac2c0" CHECK (
                    num_nonnulls("groupId", "sessionId", "clubId") = 1
                ),
                CONSTRAINT "PK_aa52e96b44a714372f4dd31a0af" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1576d7f69f9332a4bfc230f1e1" ON "invites" ("playerId", "sequence")
            WHERE NOT revoked
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d061f5da9dc1025244c89e5451" ON "invites" ("clubId", "sequence")
            WHERE NOT revoked
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ab2e684fe1780a84f54b3b1d52" ON "invites" ("sessionId", "sequence")
            WHERE NOT revoked
                AND "playerId" IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_acd9399f60cbcffed6aa5becda" ON "invites" ("groupId", "sequence")
            WHERE NOT revoked
                AND "playerId" IS NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "idempotency_keys" (
                "userId" uuid NOT NULL,
                "key" uuid NOT NULL,
                "requestHash" text NOT NULL,
                "status" smallint NOT NULL,
                "body" json NOT NULL,
                "mentionedIds" uuid array NOT NULL DEFAULT '{}',
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_9c0cd5f4363be416d112d6ce689" PRIMARY KEY ("userId", "key")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "idempotency_keys_mentioned_ids" ON "idempotency_keys" USING gin ("mentionedIds")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_39829cdd18d40184d32a8a4abe" ON "idempotency_keys" ("createdAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "announcements" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "groupId" uuid,
                "sessionId" uuid,
                "authorId" uuid NOT NULL,
                "text" text NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_1eddbb766cc406dbc6cead8b84" CHECK (("groupId" IS NULL) <> ("sessionId" IS NULL)),
                CONSTRAINT "PK_b3ad760876ff2e19d58e05dc8b0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_92d72877cc8c092c83f37c6275" ON "announcements" ("authorId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a3ddacb046153fa8811ffd72d4" ON "announcements" ("sessionId", "sequence")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_831a6f4f9966a2c18dcc3e29e4" ON "announcements" ("groupId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "audit_entries" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "groupId" uuid,
                "sessionId" uuid,
                "actorId" uuid,
                "action" text NOT NULL,
                "targetId" uuid NOT NULL,
                "subjectId" uuid,
                "before" jsonb,
                "after" jsonb,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6b1623bcad4d04530b76548d619" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_84d61c552b5f49480d2ec176fe" ON "audit_entries" ("sessionId", "sequence")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f254d5990c888a89732352dd7e" ON "audit_entries" ("groupId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "external_identities" (
                "issuer" text NOT NULL,
                "subject" text NOT NULL,
                "userId" uuid NOT NULL,
                CONSTRAINT "PK_8cafd6f38cc139c8f9e2cab731d" PRIMARY KEY ("issuer", "subject")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_bd2c27ce5b15bc47b30f663f28" ON "external_identities" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "emailHash" text NOT NULL,
                "codeHash" text NOT NULL,
                "attemptCount" smallint NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_8d7964d4d8750c3d1a518d1f05f" PRIMARY KEY ("emailHash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_nonces" (
                "nonceHash" text NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6427cd290a99b26aad5bee76fae" PRIMARY KEY ("nonceHash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "club_groups" (
                "clubId" uuid NOT NULL,
                "groupId" uuid NOT NULL,
                CONSTRAINT "PK_7acbf54471c11c5f9259f122735" PRIMARY KEY ("clubId", "groupId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "club_rates" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "clubId" uuid NOT NULL,
                "groupId" uuid,
                "hours" jsonb,
                "rateFils" integer NOT NULL,
                CONSTRAINT "CHK_0e201e67c28f8e51549cc74ea4" CHECK (
                    "rateFils" >= 0
                    AND (
                        "groupId" IS NOT NULL
                        OR hours IS NOT NULL
                    )
                ),
                CONSTRAINT "PK_42d9cae3e8173e9947faee7b091" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b69826dea2f4bcb8a4efa30db8" ON "club_rates" ("clubId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "court_requests" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "sessionId" uuid NOT NULL,
                "clubId" uuid NOT NULL,
                "groupId" uuid,
                "requestedBy" uuid,
                "state" text NOT NULL,
                "lastEvent" text NOT NULL,
                "start" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "durationMin" smallint NOT NULL,
                "courts" smallint NOT NULL,
                "courtNumbers" smallint array NOT NULL,
                "priceFils" integer,
                "suggestedStart" TIMESTAMP(3) WITH TIME ZONE,
                "holdExpiresAt" TIMESTAMP(3) WITH TIME ZONE,
                "reason" text NOT NULL,
                "lastMessageAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "lastMessageSequence" bigint NOT NULL DEFAULT '0',
                CONSTRAINT "CHK_9bd72b14bae0b3f8c1ef1ab148" CHECK (
                    (state = 'suggested') = (
                        "suggestedStart" IS NOT NULL
                        AND "holdExpiresAt" IS NOT NULL
                    )
                ),
                CONSTRAINT "PK_caf7c1dcc7784fc61e8f7188db2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_501981f93f901745097784e66e" ON "court_requests" ("holdExpiresAt")
            WHERE "holdExpiresAt" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ab79608cb531611d8ee508e288" ON "court_requests" ("clubId", "lastMessageAt", "sequence")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2320e7f07800494cab24e41538" ON "court_requests" ("clubId", "start", "sequence")
            WHERE state IN ('pending', 'suggested')
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d6023dcecda0b3b44801098024" ON "court_requests" ("clubId", "start", "sequence")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a0b66a82e22e615991c57c8a67" ON "court_requests" ("sessionId", "sequence")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_3730739727a0420e5cff2c9c18" ON "court_requests" ("sessionId")
            WHERE state NOT IN ('declined', 'cancelled')
        `);
    await queryRunner.query(`
            CREATE TABLE "court_allocations" (
                "requestId" uuid NOT NULL,
                "court" smallint NOT NULL,
                "clubId" uuid NOT NULL,
                "start" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "end" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "court_allocations_do_not_overlap" EXCLUDE USING gist (
                    "clubId" WITH =,
                    tstzrange(start, "end") WITH &&,
                    court WITH =
                ),
                CONSTRAINT "PK_faeda5fc0b83a23aba92daadcc4" PRIMARY KEY ("requestId", "court")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "court_blocks" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "clubId" uuid NOT NULL,
                "court" smallint NOT NULL,
                "extraCourts" smallint array NOT NULL,
                "start" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "end" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "recurringWeekday" smallint,
                "lastDate" text,
                "skippedDates" text array NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE,
                "label" text NOT NULL,
                "groupId" uuid,
                "rateFils" integer,
                CONSTRAINT "CHK_c43147e0ca8df969bb07bd5622" CHECK (
                    start < "end"
                    AND "recurringWeekday" BETWEEN 1 AND 7
                ),
                CONSTRAINT "PK_4b5a673735a903c09d7dc156a36" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_118b9347433070088ebf41810a" ON "court_blocks" ("clubId", "expiresAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "booking_messages" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "requestId" uuid NOT NULL,
                "clientId" uuid,
                "senderId" uuid,
                "isFromClub" boolean NOT NULL DEFAULT false,
                "text" text NOT NULL,
                "event" jsonb,
                "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_edf3a856191054214355cca162" CHECK (("senderId" IS NULL) <> (event IS NULL)),
                CONSTRAINT "PK_b91a56d40d232a92ccba4432ebc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_437109bb09a74eaac5ba54645a" ON "booking_messages" ("senderId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_173d17bd78992e5582b0956cb3" ON "booking_messages" ("requestId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "booking_read_markers" (
                "userId" uuid NOT NULL,
                "requestId" uuid NOT NULL,
                "messageSequence" bigint NOT NULL,
                CONSTRAINT "PK_2ac07b780b801e62a13a5067c9b" PRIMARY KEY ("userId", "requestId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e7d0c8a7c46f14f909b23691cb" ON "booking_read_markers" ("userId", "messageSequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "calendar_feeds" (
                "userId" uuid NOT NULL,
                "feedId" uuid NOT NULL,
                CONSTRAINT "UQ_4196d4cc686b0581a78c669cfa9" UNIQUE ("feedId"),
                CONSTRAINT "PK_cf31466b7789c6df501598bed0f" PRIMARY KEY ("userId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "calendar_revisions" (
                "sessionId" uuid NOT NULL,
                "sequence" integer NOT NULL,
                CONSTRAINT "PK_edf7a08609260c5cd85d565aea9" PRIMARY KEY ("sessionId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "club_staff" (
                "clubId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                CONSTRAINT "PK_4fe656429573b7d05b6c60ed7f3" PRIMARY KEY ("clubId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_599dabdfa8e5d4e70dc7fee5fc" ON "club_staff" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "draws" (
                "sessionId" uuid NOT NULL,
                "round" smallint NOT NULL,
                "version" uuid NOT NULL,
                "courts" jsonb NOT NULL,
                "resting" uuid array NOT NULL,
                "swaps" jsonb NOT NULL,
                CONSTRAINT "CHK_605c6c42fb6686f06cf988f933" CHECK (round IN (1, 2)),
                CONSTRAINT "PK_607c9c6ac1bbe24c5d7cbd7737d" PRIMARY KEY ("sessionId", "round")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "member_name_keys" (
                "groupId" uuid NOT NULL,
                "key" text COLLATE "C" NOT NULL,
                "userId" uuid NOT NULL,
                "names" jsonb NOT NULL,
                CONSTRAINT "PK_1a461fe3e7875cbba046802d7dd" PRIMARY KEY ("groupId", "key", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_85590547fd2b11dd122670223a" ON "member_name_keys" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "club_guides" (
                "groupId" uuid NOT NULL,
                "clubId" uuid NOT NULL,
                "sequence" BIGSERIAL NOT NULL,
                "entrancePin" text NOT NULL,
                "notes" text NOT NULL,
                "courtMapUrl" text,
                CONSTRAINT "PK_41a6d17320c94957b6bdc645528" PRIMARY KEY ("groupId", "clubId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4b9544afefa09dabb18169c677" ON "club_guides" ("groupId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "session_outcomes" (
                "sessionId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "sessionStart" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "outcome" text NOT NULL,
                CONSTRAINT "PK_4c353d635b852d547c061cf59fc" PRIMARY KEY ("sessionId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_79ff8ec6fda447519fea854af3" ON "session_outcomes" ("userId", "sessionStart", "sessionId")
        `);
    await queryRunner.query(`
            CREATE TABLE "images" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "userId" uuid,
                "groupId" uuid,
                "content" bytea NOT NULL,
                CONSTRAINT "CHK_99bec285fc96150efedfa5509f" CHECK (("userId" IS NULL) <> ("groupId" IS NULL)),
                CONSTRAINT "PK_1fe148074c6a1a91b63cb9ee3c9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_96514329909c945f10974aff5f" ON "images" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "charges" (
                "id" uuid NOT NULL,
                "sessionId" uuid NOT NULL,
                "ledgerId" uuid NOT NULL,
                "sessionStart" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "userId" uuid NOT NULL,
                "playerId" uuid NOT NULL,
                "kind" text NOT NULL,
                "amountFils" integer NOT NULL,
                "entries" jsonb NOT NULL,
                "isBilledToPayee" boolean NOT NULL,
                "claimedAt" TIMESTAMP(3) WITH TIME ZONE,
                "status" text NOT NULL,
                "paidFils" integer NOT NULL,
                "waivedFils" integer NOT NULL,
                "outstandingFils" integer NOT NULL,
                CONSTRAINT "UQ_4d6fe9ccd6a570a638cc5da1405" UNIQUE ("sessionId", "playerId", "kind"),
                CONSTRAINT "CHK_b690c1392bb8bc28a2b2d6e14e" CHECK ((status = 'open') = ("outstandingFils" <> 0)),
                CONSTRAINT "CHK_dfea3e40b627708f6080b7ad83" CHECK (
                    "amountFils" > 0
                    OR (
                        "amountFils" = 0
                        AND entries <> '[]'
                    )
                ),
                CONSTRAINT "CHK_108e207ed5dcf9eef704a48065" CHECK (
                    "amountFils" = "paidFils" + "waivedFils" + "outstandingFils"
                ),
                CONSTRAINT "PK_0c6feb10df0fa460714f8464dce" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_333efda330b5d68da1e2bd6b09" ON "charges" ("userId", "sessionStart", "sessionId")
            WHERE status = 'open'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_57c89a3d3d59e8e0f5dbc9a10f" ON "charges" ("userId", "sessionStart", "sessionId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6b03ec94155a5cd17179da8b5f" ON "charges" ("ledgerId", "sessionStart", "sessionId")
            WHERE status = 'open'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_347f18e2e23bc3993874208cc6" ON "charges" ("ledgerId", "sessionStart", "sessionId")
        `);
    await queryRunner.query(`
            CREATE TABLE "desk_receipts" (
                "sessionId" uuid NOT NULL,
                "playerId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "amountFils" integer NOT NULL,
                "pendingFils" integer NOT NULL,
                CONSTRAINT "CHK_59a249b364b472dc63a733e388" CHECK (
                    "amountFils" > 0
                    AND "pendingFils" BETWEEN 0 AND "amountFils"
                ),
                CONSTRAINT "PK_5213ba17e698bd0a6f6d730c21a" PRIMARY KEY ("sessionId", "playerId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_227d772ec80edb586a9d6b6da2" ON "desk_receipts" ("userId", "sessionId")
            WHERE "pendingFils" > 0
        `);
    await queryRunner.query(`
            CREATE TABLE "payment_reminders" (
                "ledgerId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "sentAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_38cea9b58e80be42859fb6545b0" PRIMARY KEY ("ledgerId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5974115c505b210ca593b1186b" ON "payment_reminders" ("userId")
        `);
    await queryRunner.query(`
            CREATE TABLE "splits" (
                "sessionId" uuid NOT NULL,
                "payeeId" uuid,
                "working" jsonb NOT NULL DEFAULT '[]',
                "uncoveredFils" integer NOT NULL DEFAULT '0',
                CONSTRAINT "PK_0e703db71d30b6032eb9a8e53db" PRIMARY KEY ("sessionId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_26019f1187239fdd596c93b685" ON "splits" ("payeeId")
            WHERE "payeeId" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "blocked_people" (
                "blockerId" uuid NOT NULL,
                "blockedId" uuid NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_1b4ecb474017d6c468b1ddfe856" PRIMARY KEY ("blockerId", "blockedId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_71db4b150d54202601c8819a57" ON "blocked_people" ("blockedId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_11094b254b211ff68bcc221934" ON "blocked_people" ("blockerId", "createdAt", "blockedId")
        `);
    await queryRunner.query(`
            CREATE TABLE "email_settings" (
                "userId" uuid NOT NULL,
                "category" text NOT NULL,
                "isEnabled" boolean NOT NULL,
                CONSTRAINT "PK_07268ffdca28a39b543c2b95a2b" PRIMARY KEY ("userId", "category")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "notices" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sequence" BIGSERIAL NOT NULL,
                "userId" uuid NOT NULL,
                "kind" text NOT NULL,
                "sessionId" uuid,
                "groupId" uuid,
                "actorId" uuid,
                "params" jsonb NOT NULL,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "readAt" TIMESTAMP(3) WITH TIME ZONE,
                CONSTRAINT "PK_3eb18c29da25d6935fcbe584237" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dca1b28e1be05cc9feff8437bb" ON "notices" ("actorId")
            WHERE "actorId" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_02ca6c733f76a959915445fe31" ON "notices" ("sessionId", "kind")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7749b9288ba21d5f15257fc9ab" ON "notices" ("userId", "sequence")
            WHERE "readAt" IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_990bcd5712179544ae074a7d6c" ON "notices" ("userId", "sequence")
        `);
    await queryRunner.query(`
            CREATE TABLE "device_reminders" (
                "tokenId" uuid NOT NULL,
                "reminderIds" text array NOT NULL,
                CONSTRAINT "PK_fb4df9b37b80a5bcfd5a75b7182" PRIMARY KEY ("tokenId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "reminder_settings" (
                "userId" uuid NOT NULL,
                "offsetHours" smallint array NOT NULL,
                "alarmTime" text,
                CONSTRAINT "PK_5e0cea72e1e7075c753580b90cb" PRIMARY KEY ("userId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sent_reminders" (
                "reminderId" text NOT NULL,
                "userId" uuid NOT NULL,
                "expiresAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6a1aeb646cd078c5adf5e6f03e7" PRIMARY KEY ("reminderId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_987585a22f46cf85d3ae334871" ON "sent_reminders" ("userId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f776cc3b8b8246e24b16468856" ON "sent_reminders" ("expiresAt")
        `);
    await queryRunner.query(`
            CREATE TABLE "series" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "groupId" uuid NOT NULL,
                "clubId" uuid NOT NULL,
                "weekdays" smallint array NOT NULL,
                "time" text NOT NULL,
                "durationMin" smallint NOT NULL,
                "courts" smallint NOT NULL,
                "courtCostFils" integer NOT NULL,
                "opensDaysBefore" smallint NOT NULL,
                "opensTime" text NOT NULL,
                "firstDate" date NOT NULL,
                "plannedUntil" date NOT NULL,
                "isEnded" boolean NOT NULL DEFAULT false,
                "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                CONSTRAINT "CHK_1e3dd792aa423a1b5202435688" CHECK (
                    cardinality(weekdays) > 0
                    AND weekdays <@ '{1,2,3,4,5,6,7}'
                ),
                CONSTRAINT "PK_e725676647382eb54540d7128ba" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3880b620a4ff20dde91890e8e5" ON "series" ("plannedUntil")
            WHERE NOT "isEnded"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6f0ba4b989e9100202f5c08e1d" ON "series" ("groupId", "createdAt", "id")
            WHERE NOT "isEnded"
        `);
    await queryRunner.query(`
            CREATE TABLE "series_occurrences" (
                "seriesId" uuid NOT NULL,
                "date" date NOT NULL,
                "sessionId" uuid NOT NULL,
                "plan" jsonb NOT NULL,
                CONSTRAINT "UQ_66eb6a9411b3d361831dd458862" UNIQUE ("sessionId"),
                CONSTRAINT "PK_bdd6676e8cf09b1782668faf44e" PRIMARY KEY ("seriesId", "date")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "signups" (
                "sessionId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                "sponsorId" uuid,
                "needsRollCall" boolean NOT NULL DEFAULT false,
                "status" text NOT NULL,
                "position" smallint NOT NULL,
                "joinedAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "mayDropFree" boolean NOT NULL DEFAULT false,
                "offerAudience" text,
                "offeredAt" TIMESTAMP(3) WITH TIME ZONE,
                "dropTappedAt" TIMESTAMP(3) WITH TIME ZONE,
                "isReplaced" boolean NOT NULL DEFAULT false,
                "checkInAt" TIMESTAMP(3) WITH TIME ZONE,
                "checkInReceivedAt" TIMESTAMP(3) WITH TIME ZONE,
                "checkInMethod" text,
                "claimedCheckInAt" TIMESTAMP(3) WITH TIME ZONE,
                "isRunningLate" boolean NOT NULL DEFAULT false,
                CONSTRAINT "CHK_438c4332a59962155b812f3f7c" CHECK (
                    ("offerAudience" IS NOT NULL) = (status = 'offered')
                ),
                CONSTRAINT "CHK_d98c3657a9a759c2c45ac3b417" CHECK (
                    (position > 0) = (status IN ('confirmed', 'offered', 'standby'))
                ),
                CONSTRAINT "signups_position_is_unique" EXCLUDE USING btree (
                    "sessionId" WITH =,
                    (status = 'standby') WITH =,
                    position WITH =
                )
                WHERE (position > 0) DEFERRABLE INITIALLY DEFERRED,
                    CONSTRAINT "PK_0b04c00b63debfe94234c295641" PRIMARY KEY ("sessionId", "userId")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dceb6c08a1b749b2c09dac10f9" ON "signups" ("sponsorId")
            WHERE "sponsorId" IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ce2d5d9af4f54f20629fb7a478" ON "signups" ("userId", "checkInAt")
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_d26cd68a940c92bfa58d6e96aad" FOREIGN KEY ("mergedIntoId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "clubs"
            ADD CONSTRAINT "FK_fb4bc497bfa8b8d75e67f6049a3" FOREIGN KEY ("createdBy") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "groups"
            ADD CONSTRAINT "FK_403e07041741b687767d76e91d2" FOREIGN KEY ("rulesId") REFERENCES "rules"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "groups"
            ADD CONSTRAINT "FK_4d8d8897aef1c049336d8dde13f" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_ccfe13cce981f121134eea3c403" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_e4f2e676febd48b5e5cd4ae0acf" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_190043aa40786a0c4e011a0b0c5" FOREIGN KEY ("rulesId") REFERENCES "rules"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_3d5155f50f52ffdb1b436c62197" FOREIGN KEY ("hostId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_tokens"
            ADD CONSTRAINT "FK_c25fb956ebada4b256501585cca" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_0cd1858e93877b2ef239d4cf92c" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_187d573e43b2c2aa3960df20b78" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "game_memberships"
            ADD CONSTRAINT "FK_95a2fbe9d5e5344bbce7bb3362e" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "game_memberships"
            ADD CONSTRAINT "FK_b43feedd38b93f8de00c44e7c63" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_21ee1676d0221799eb71cfc2d3f" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_d9cb4151ef228dcbed13cf4eaa8" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_39dd7863d0989c27b8d9399084b" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_52681b93a79937e6be3eab44065" FOREIGN KEY ("playerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_39935db8d0070ca313e387d95e2" FOREIGN KEY ("createdBy") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements"
            ADD CONSTRAINT "FK_92d72877cc8c092c83f37c62752" FOREIGN KEY ("authorId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements"
            ADD CONSTRAINT "FK_ec5bfaa1866b04a3b8162bc800b" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements"
            ADD CONSTRAINT "FK_f0d3ed75222b2bbbd1f13115e48" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "external_identities"
            ADD CONSTRAINT "FK_bd2c27ce5b15bc47b30f663f28e" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_groups"
            ADD CONSTRAINT "FK_855503036c30c4fcb8f0f177247" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_groups"
            ADD CONSTRAINT "FK_ce17ee35154fdba04fc059e8b90" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_rates"
            ADD CONSTRAINT "FK_a46a867771e5434eed7e317e74b" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_rates"
            ADD CONSTRAINT "FK_c5a2fcde91020e1c420c17b42cf" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests"
            ADD CONSTRAINT "FK_02a37cef852540ff7dd113341d8" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests"
            ADD CONSTRAINT "FK_64097b847439c34ae54292367a9" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests"
            ADD CONSTRAINT "FK_2efdd4b3d7d23c2478477fc8c4d" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests"
            ADD CONSTRAINT "FK_61e238f499d00044e8c678d1fa5" FOREIGN KEY ("requestedBy") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_allocations"
            ADD CONSTRAINT "FK_fbe8a3b914def719d8a9cc2873c" FOREIGN KEY ("requestId") REFERENCES "court_requests"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_allocations"
            ADD CONSTRAINT "FK_979eeac2d8f326247df09667bc3" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_blocks"
            ADD CONSTRAINT "FK_b8b14dc39e035928074499b3189" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "court_blocks"
            ADD CONSTRAINT "FK_a590a0e538e46ba0d91e200406d" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_messages"
            ADD CONSTRAINT "FK_437109bb09a74eaac5ba54645a4" FOREIGN KEY ("senderId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_messages"
            ADD CONSTRAINT "FK_409fc26a707830d3e007343d60c" FOREIGN KEY ("requestId") REFERENCES "court_requests"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_read_markers"
            ADD CONSTRAINT "FK_3314538fb0d498d3a123c58f1af" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_read_markers"
            ADD CONSTRAINT "FK_cf8bae58ad879f77137928e550a" FOREIGN KEY ("requestId") REFERENCES "court_requests"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_feeds"
            ADD CONSTRAINT "FK_cf31466b7789c6df501598bed0f" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_revisions"
            ADD CONSTRAINT "FK_edf7a08609260c5cd85d565aea9" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_staff"
            ADD CONSTRAINT "FK_449bad8ddd395cac51d6b8c3ba8" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_staff"
            ADD CONSTRAINT "FK_599dabdfa8e5d4e70dc7fee5fc5" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "draws"
            ADD CONSTRAINT "FK_567003ac08f715d98ee6f387c55" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "member_name_keys"
            ADD CONSTRAINT "FK_d6baf9c5c0435e1df99e5b3ac24" FOREIGN KEY ("groupId", "userId") REFERENCES "memberships"("groupId", "userId") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_guides"
            ADD CONSTRAINT "FK_f16efb9b3308adb9719c855ae7a" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "club_guides"
            ADD CONSTRAINT "FK_fd547b8d503692a574c93fc9566" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session_outcomes"
            ADD CONSTRAINT "FK_891e254186e06049eaaaa6dbf01" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "session_outcomes"
            ADD CONSTRAINT "FK_470a3a4e7d777e96e0dae58dd38" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "images"
            ADD CONSTRAINT "FK_96514329909c945f10974aff5f8" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "images"
            ADD CONSTRAINT "FK_52ce8516e5e8f6f1a54e1f58124" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "charges"
            ADD CONSTRAINT "FK_9f114e14abd63a06db1c09d59cf" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "charges"
            ADD CONSTRAINT "FK_0539ee450cf7ee6bd31c5cf8a1e" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "charges"
            ADD CONSTRAINT "FK_5e78b30b3c70727e447b40b5631" FOREIGN KEY ("playerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts"
            ADD CONSTRAINT "FK_cc3cab81f5dc5f92a99cb18edae" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts"
            ADD CONSTRAINT "FK_d8f466e16f0f389e764a6936525" FOREIGN KEY ("playerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts"
            ADD CONSTRAINT "FK_0d9e610930b517f64a752929c54" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "payment_reminders"
            ADD CONSTRAINT "FK_5974115c505b210ca593b1186bc" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "splits"
            ADD CONSTRAINT "FK_0e703db71d30b6032eb9a8e53db" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "splits"
            ADD CONSTRAINT "FK_cd88bd9409fc329472582a67b52" FOREIGN KEY ("payeeId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocked_people"
            ADD CONSTRAINT "FK_71db4b150d54202601c8819a57d" FOREIGN KEY ("blockedId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "blocked_people"
            ADD CONSTRAINT "FK_41fd55e7de461f3cf368ffd1dea" FOREIGN KEY ("blockerId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "email_settings"
            ADD CONSTRAINT "FK_90ee1e322411ae9b2c661b1ab0d" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_79364067097eea7912bb08855b6" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_01de08e0837ac48a0494f942943" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_ac580f0f4223e503ba27565daf1" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_58d1864db798e98e662797d415a" FOREIGN KEY ("actorId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "device_reminders"
            ADD CONSTRAINT "FK_fb4df9b37b80a5bcfd5a75b7182" FOREIGN KEY ("tokenId") REFERENCES "auth_tokens"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_settings"
            ADD CONSTRAINT "FK_5e0cea72e1e7075c753580b90cb" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sent_reminders"
            ADD CONSTRAINT "FK_987585a22f46cf85d3ae3348717" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "series"
            ADD CONSTRAINT "FK_544ae1251f0476bf79c4f772652" FOREIGN KEY ("clubId") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "series"
            ADD CONSTRAINT "FK_59be844a40109a572e0f36c1025" FOREIGN KEY ("groupId") REFERENCES "groups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "series_occurrences"
            ADD CONSTRAINT "FK_66eb6a9411b3d361831dd458862" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "series_occurrences"
            ADD CONSTRAINT "FK_210f4c51c6d1576fdb5293b5c98" FOREIGN KEY ("seriesId") REFERENCES "series"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "signups"
            ADD CONSTRAINT "FK_9fd359062a85542e0c4d54ca8bc" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "signups"
            ADD CONSTRAINT "FK_b529b22149280f81ad73eb02e54" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "signups"
            ADD CONSTRAINT "FK_37d077f3b5bc570ca3cfbdba388" FOREIGN KEY ("sponsorId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "signups" DROP CONSTRAINT "FK_37d077f3b5bc570ca3cfbdba388"
        `);
    await queryRunner.query(`
            ALTER TABLE "signups" DROP CONSTRAINT "FK_b529b22149280f81ad73eb02e54"
        `);
    await queryRunner.query(`
            ALTER TABLE "signups" DROP CONSTRAINT "FK_9fd359062a85542e0c4d54ca8bc"
        `);
    await queryRunner.query(`
            ALTER TABLE "series_occurrences" DROP CONSTRAINT "FK_210f4c51c6d1576fdb5293b5c98"
        `);
    await queryRunner.query(`
            ALTER TABLE "series_occurrences" DROP CONSTRAINT "FK_66eb6a9411b3d361831dd458862"
        `);
    await queryRunner.query(`
            ALTER TABLE "series" DROP CONSTRAINT "FK_59be844a40109a572e0f36c1025"
        `);
    await queryRunner.query(`
            ALTER TABLE "series" DROP CONSTRAINT "FK_544ae1251f0476bf79c4f772652"
        `);
    await queryRunner.query(`
            ALTER TABLE "sent_reminders" DROP CONSTRAINT "FK_987585a22f46cf85d3ae3348717"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_settings" DROP CONSTRAINT "FK_5e0cea72e1e7075c753580b90cb"
        `);
    await queryRunner.query(`
            ALTER TABLE "device_reminders" DROP CONSTRAINT "FK_fb4df9b37b80a5bcfd5a75b7182"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_58d1864db798e98e662797d415a"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_ac580f0f4223e503ba27565daf1"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_01de08e0837ac48a0494f942943"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_79364067097eea7912bb08855b6"
        `);
    await queryRunner.query(`
            ALTER TABLE "email_settings" DROP CONSTRAINT "FK_90ee1e322411ae9b2c661b1ab0d"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocked_people" DROP CONSTRAINT "FK_41fd55e7de461f3cf368ffd1dea"
        `);
    await queryRunner.query(`
            ALTER TABLE "blocked_people" DROP CONSTRAINT "FK_71db4b150d54202601c8819a57d"
        `);
    await queryRunner.query(`
            ALTER TABLE "splits" DROP CONSTRAINT "FK_cd88bd9409fc329472582a67b52"
        `);
    await queryRunner.query(`
            ALTER TABLE "splits" DROP CONSTRAINT "FK_0e703db71d30b6032eb9a8e53db"
        `);
    await queryRunner.query(`
            ALTER TABLE "payment_reminders" DROP CONSTRAINT "FK_5974115c505b210ca593b1186bc"
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts" DROP CONSTRAINT "FK_0d9e610930b517f64a752929c54"
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts" DROP CONSTRAINT "FK_d8f466e16f0f389e764a6936525"
        `);
    await queryRunner.query(`
            ALTER TABLE "desk_receipts" DROP CONSTRAINT "FK_cc3cab81f5dc5f92a99cb18edae"
        `);
    await queryRunner.query(`
            ALTER TABLE "charges" DROP CONSTRAINT "FK_5e78b30b3c70727e447b40b5631"
        `);
    await queryRunner.query(`
            ALTER TABLE "charges" DROP CONSTRAINT "FK_0539ee450cf7ee6bd31c5cf8a1e"
        `);
    await queryRunner.query(`
            ALTER TABLE "charges" DROP CONSTRAINT "FK_9f114e14abd63a06db1c09d59cf"
        `);
    await queryRunner.query(`
            ALTER TABLE "images" DROP CONSTRAINT "FK_52ce8516e5e8f6f1a54e1f58124"
        `);
    await queryRunner.query(`
            ALTER TABLE "images" DROP CONSTRAINT "FK_96514329909c945f10974aff5f8"
        `);
    await queryRunner.query(`
            ALTER TABLE "session_outcomes" DROP CONSTRAINT "FK_470a3a4e7d777e96e0dae58dd38"
        `);
    await queryRunner.query(`
            ALTER TABLE "session_outcomes" DROP CONSTRAINT "FK_891e254186e06049eaaaa6dbf01"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_guides" DROP CONSTRAINT "FK_fd547b8d503692a574c93fc9566"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_guides" DROP CONSTRAINT "FK_f16efb9b3308adb9719c855ae7a"
        `);
    await queryRunner.query(`
            ALTER TABLE "member_name_keys" DROP CONSTRAINT "FK_d6baf9c5c0435e1df99e5b3ac24"
        `);
    await queryRunner.query(`
            ALTER TABLE "draws" DROP CONSTRAINT "FK_567003ac08f715d98ee6f387c55"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_staff" DROP CONSTRAINT "FK_599dabdfa8e5d4e70dc7fee5fc5"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_staff" DROP CONSTRAINT "FK_449bad8ddd395cac51d6b8c3ba8"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_revisions" DROP CONSTRAINT "FK_edf7a08609260c5cd85d565aea9"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendar_feeds" DROP CONSTRAINT "FK_cf31466b7789c6df501598bed0f"
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_read_markers" DROP CONSTRAINT "FK_cf8bae58ad879f77137928e550a"
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_read_markers" DROP CONSTRAINT "FK_3314538fb0d498d3a123c58f1af"
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_messages" DROP CONSTRAINT "FK_409fc26a707830d3e007343d60c"
        `);
    await queryRunner.query(`
            ALTER TABLE "booking_messages" DROP CONSTRAINT "FK_437109bb09a74eaac5ba54645a4"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_blocks" DROP CONSTRAINT "FK_a590a0e538e46ba0d91e200406d"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_blocks" DROP CONSTRAINT "FK_b8b14dc39e035928074499b3189"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_allocations" DROP CONSTRAINT "FK_979eeac2d8f326247df09667bc3"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_allocations" DROP CONSTRAINT "FK_fbe8a3b914def719d8a9cc2873c"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests" DROP CONSTRAINT "FK_61e238f499d00044e8c678d1fa5"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests" DROP CONSTRAINT "FK_2efdd4b3d7d23c2478477fc8c4d"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests" DROP CONSTRAINT "FK_64097b847439c34ae54292367a9"
        `);
    await queryRunner.query(`
            ALTER TABLE "court_requests" DROP CONSTRAINT "FK_02a37cef852540ff7dd113341d8"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_rates" DROP CONSTRAINT "FK_c5a2fcde91020e1c420c17b42cf"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_rates" DROP CONSTRAINT "FK_a46a867771e5434eed7e317e74b"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_groups" DROP CONSTRAINT "FK_ce17ee35154fdba04fc059e8b90"
        `);
    await queryRunner.query(`
            ALTER TABLE "club_groups" DROP CONSTRAINT "FK_855503036c30c4fcb8f0f177247"
        `);
    await queryRunner.query(`
            ALTER TABLE "external_identities" DROP CONSTRAINT "FK_bd2c27ce5b15bc47b30f663f28e"
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements" DROP CONSTRAINT "FK_f0d3ed75222b2bbbd1f13115e48"
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements" DROP CONSTRAINT "FK_ec5bfaa1866b04a3b8162bc800b"
        `);
    await queryRunner.query(`
            ALTER TABLE "announcements" DROP CONSTRAINT "FK_92d72877cc8c092c83f37c62752"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_39935db8d0070ca313e387d95e2"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_52681b93a79937e6be3eab44065"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_39dd7863d0989c27b8d9399084b"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_d9cb4151ef228dcbed13cf4eaa8"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_21ee1676d0221799eb71cfc2d3f"
        `);
    await queryRunner.query(`
            ALTER TABLE "game_memberships" DROP CONSTRAINT "FK_b43feedd38b93f8de00c44e7c63"
        `);
    await queryRunner.query(`
            ALTER TABLE "game_memberships" DROP CONSTRAINT "FK_95a2fbe9d5e5344bbce7bb3362e"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_187d573e43b2c2aa3960df20b78"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_0cd1858e93877b2ef239d4cf92c"
        `);
    await queryRunner.query(`
            ALTER TABLE "auth_tokens" DROP CONSTRAINT "FK_c25fb956ebada4b256501585cca"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_3d5155f50f52ffdb1b436c62197"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_190043aa40786a0c4e011a0b0c5"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_e4f2e676febd48b5e5cd4ae0acf"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_ccfe13cce981f121134eea3c403"
        `);
    await queryRunner.query(`
            ALTER TABLE "groups" DROP CONSTRAINT "FK_4d8d8897aef1c049336d8dde13f"
        `);
    await queryRunner.query(`
            ALTER TABLE "groups" DROP CONSTRAINT "FK_403e07041741b687767d76e91d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "clubs" DROP CONSTRAINT "FK_fb4bc497bfa8b8d75e67f6049a3"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_d26cd68a940c92bfa58d6e96aad"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ce2d5d9af4f54f20629fb7a478"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dceb6c08a1b749b2c09dac10f9"
        `);
    await queryRunner.query(`
            DROP TABLE "signups"
        `);
    await queryRunner.query(`
            DROP TABLE "series_occurrences"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6f0ba4b989e9100202f5c08e1d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3880b620a4ff20dde91890e8e5"
        `);
    await queryRunner.query(`
            DROP TABLE "series"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f776cc3b8b8246e24b16468856"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_987585a22f46cf85d3ae334871"
        `);
    await queryRunner.query(`
            DROP TABLE "sent_reminders"
        `);
    await queryRunner.query(`
            DROP TABLE "reminder_settings"
        `);
    await queryRunner.query(`
            DROP TABLE "device_reminders"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_990bcd5712179544ae074a7d6c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7749b9288ba21d5f15257fc9ab"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_02ca6c733f76a959915445fe31"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dca1b28e1be05cc9feff8437bb"
        `);
    await queryRunner.query(`
            DROP TABLE "notices"
        `);
    await queryRunner.query(`
            DROP TABLE "email_settings"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_11094b254b211ff68bcc221934"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_71db4b150d54202601c8819a57"
        `);
    await queryRunner.query(`
            DROP TABLE "blocked_people"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_26019f1187239fdd596c93b685"
        `);
    await queryRunner.query(`
            DROP TABLE "splits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5974115c505b210ca593b1186b"
        `);
    await queryRunner.query(`
            DROP TABLE "payment_reminders"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_227d772ec80edb586a9d6b6da2"
        `);
    await queryRunner.query(`
            DROP TABLE "desk_receipts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_347f18e2e23bc3993874208cc6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6b03ec94155a5cd17179da8b5f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_57c89a3d3d59e8e0f5dbc9a10f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_333efda330b5d68da1e2bd6b09"
        `);
    await queryRunner.query(`
            DROP TABLE "charges"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_96514329909c945f10974aff5f"
        `);
    await queryRunner.query(`
            DROP TABLE "images"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_79ff8ec6fda447519fea854af3"
        `);
    await queryRunner.query(`
            DROP TABLE "session_outcomes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4b9544afefa09dabb18169c677"
        `);
    await queryRunner.query(`
            DROP TABLE "club_guides"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_85590547fd2b11dd122670223a"
        `);
    await queryRunner.query(`
            DROP TABLE "member_name_keys"
        `);
    await queryRunner.query(`
            DROP TABLE "draws"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_599dabdfa8e5d4e70dc7fee5fc"
        `);
    await queryRunner.query(`
            DROP TABLE "club_staff"
        `);
    await queryRunner.query(`
            DROP TABLE "calendar_revisions"
        `);
    await queryRunner.query(`
            DROP TABLE "calendar_feeds"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e7d0c8a7c46f14f909b23691cb"
        `);
    await queryRunner.query(`
            DROP TABLE "booking_read_markers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_173d17bd78992e5582b0956cb3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_437109bb09a74eaac5ba54645a"
        `);
    await queryRunner.query(`
            DROP TABLE "booking_messages"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_118b9347433070088ebf41810a"
        `);
    await queryRunner.query(`
            DROP TABLE "court_blocks"
        `);
    await queryRunner.query(`
            DROP TABLE "court_allocations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3730739727a0420e5cff2c9c18"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a0b66a82e22e615991c57c8a67"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d6023dcecda0b3b44801098024"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2320e7f07800494cab24e41538"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ab79608cb531611d8ee508e288"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_501981f93f901745097784e66e"
        `);
    await queryRunner.query(`
            DROP TABLE "court_requests"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b69826dea2f4bcb8a4efa30db8"
        `);
    await queryRunner.query(`
            DROP TABLE "club_rates"
        `);
    await queryRunner.query(`
            DROP TABLE "club_groups"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_nonces"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_bd2c27ce5b15bc47b30f663f28"
        `);
    await queryRunner.query(`
            DROP TABLE "external_identities"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f254d5990c888a89732352dd7e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_84d61c552b5f49480d2ec176fe"
        `);
    await queryRunner.query(`
            DROP TABLE "audit_entries"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_831a6f4f9966a2c18dcc3e29e4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a3ddacb046153fa8811ffd72d4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_92d72877cc8c092c83f37c6275"
        `);
    await queryRunner.query(`
            DROP TABLE "announcements"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_39829cdd18d40184d32a8a4abe"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."idempotency_keys_mentioned_ids"
        `);
    await queryRunner.query(`
            DROP TABLE "idempotency_keys"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_acd9399f60cbcffed6aa5becda"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ab2e684fe1780a84f54b3b1d52"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d061f5da9dc1025244c89e5451"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1576d7f69f9332a4bfc230f1e1"
        `);
    await queryRunner.query(`
            DROP TABLE "invites"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_95a2fbe9d5e5344bbce7bb3362"
        `);
    await queryRunner.query(`
            DROP TABLE "game_memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_eb0ed3422aa2370747c2d5bc86"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_97c164c479270fb184595df486"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_187d573e43b2c2aa3960df20b7"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3f15c629d1a555fc924f74d301"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c25fb956ebada4b256501585cc"
        `);
    await queryRunner.query(`
            DROP TABLE "auth_tokens"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_559d858bb552f49a5a56331135"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8ed0c0c712f0074cbca81cf164"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c6ce35322832d5165efef999fe"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6dd2ebb5d6d9487172e5f208e0"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "groups"
        `);
    await queryRunner.query(`
            DROP TABLE "rules"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_94224c32237e62fdf08a6d7d7a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fb4bc497bfa8b8d75e67f6049a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4b203df4cda3893de09a8257c4"
        `);
    await queryRunner.query(`
            DROP TABLE "clubs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dc6119acd12382e13fdcba52a7"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
  }
}
