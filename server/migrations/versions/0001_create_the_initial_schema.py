"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:

    op.create_table(
        "hosts",
        sa.Column("uid", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_nonce", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("uid", name=op.f("pk_hosts")),
        sa.UniqueConstraint("email", name=op.f("uq_hosts_email")),
    )

    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )

    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "source_lang",
            sa.Enum(
                "en",
                "de",
                "fr",
                "es",
                "it",
                "nl",
                "pt",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("content_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_uid"], ["hosts.uid"], name=op.f("fk_properties_owner_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(op.f("ix_properties_cover_photo_id"), "properties", ["cover_photo_id"])
    op.create_index(op.f("ix_properties_owner_uid"), "properties", ["owner_uid"])

    op.create_table(
        "reset_codes",
        sa.Column("host_uid", sa.Uuid(), nullable=False),
        sa.Column("network_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["host_uid"], ["hosts.uid"], name=op.f("fk_reset_codes_host_uid"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("host_uid", "network_hash", name=op.f("pk_reset_codes")),
    )

    op.create_table(
        "idempotency_keys",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_idempotency_keys_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", "key", name=op.f("pk_idempotency_keys")),
    )

    op.create_table(
        "kiosks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(), nullable=False),
        sa.Column("applied_version", sa.Integer(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_kiosks_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kiosks")),
        sa.UniqueConstraint("property_id", name=op.f("uq_kiosks_property_id")),
    )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("welcome", "slideshow", "none", name="photorole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_photos_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_property_id"), "photos", ["property_id"])

    op.create_table(
        "sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "welcome",
                "wifi",
                "checkout",
                "rules",
                "custom",
                name="sectionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.Column("wifi_ssid", sa.Text(), nullable=False),
        sa.Column("wifi_password", sa.Text(), nullable=False),
        sa.Column("show_qr", sa.Boolean(), nullable=False),
        sa.Column("visible", sa.Boolean(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_sections_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
    )
    op.create_index(op.f("ix_sections_property_id"), "sections", ["property_id"])

    op.create_table(
        "translations",
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "lang",
            sa.Enum(
                "en",
                "de",
                "fr",
                "es",
                "it",
                "nl",
                "pt",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "done",
                "failed",
                "manual",
                name="translationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.Column(
            "source_lang",
            sa.Enum(
                "en",
                "de",
                "fr",
                "es",
                "it",
                "nl",
                "pt",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_hash", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.Column("source_facts", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("is_source_changed", sa.Boolean(), nullable=False),
        sa.Column("has_outdated_values", sa.Boolean(), nullable=False),
        sa.Column("is_inactive", sa.Boolean(), nullable=False),
        sa.Column("line_cache", sa.JSON(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("available_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_translations_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("entity_id", "lang", name=op.f("pk_translations")),
    )
    op.create_index(op.f("ix_translations_property_id"), "translations", ["property_id"])
    op.create_index(op.f("ix_translations_state"), "translations", ["state"])

    op.create_table(
        "occasions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "birthday",
                "anniversary",
                "other",
                name="occasiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(), nullable=False),
        sa.Column("end_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_occasions_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_occasions_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occasions")),
    )
    op.create_index(op.f("ix_occasions_photo_id"), "occasions", ["photo_id"])
    op.create_index(op.f("ix_occasions_property_id"), "occasions", ["property_id"])

    op.create_table(
        "pair_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("kiosk_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["kiosk_id"], ["kiosks.id"], name=op.f("fk_pair_codes_kiosk_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_pair_codes")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_pair_codes_secret_hash")),
    )
    op.create_index(op.f("ix_pair_codes_expires_at"), "pair_codes", ["expires_at"])
    op.create_index(op.f("ix_pair_codes_kiosk_id"), "pair_codes", ["kiosk_id"])

    op.create_table(
        "photo_images",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("data", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_photo_images_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_photo_images")),
    )

    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("provider_place_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "hidden_gem",
                "park",
                "attraction",
                "other",
                name="placecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("rating", sa.Double(), nullable=True),
        sa.Column("rating_count", sa.Integer(), nullable=True),
        sa.Column("hours", sa.JSON(), nullable=False),
        sa.Column("photo_refs", sa.JSON(), nullable=False),
        sa.Column("reviews", sa.JSON(), nullable=False),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.Column("host_note", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(), nullable=True),
        sa.Column("fetched_location", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_places_photo_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_places_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
        sa.UniqueConstraint(
            "property_id", "provider_place_id", name=op.f("uq_places_property_id_provider_place_id")
        ),
    )
    op.create_index(op.f("ix_places_photo_id"), "places", ["photo_id"])
    op.create_index(op.f("ix_places_property_id"), "places", ["property_id"])

    # Properties and photos refer to each other, so this key comes after both tables.
    with op.batch_alter_table("properties") as batch_op:
        batch_op.create_foreign_key(
            "fk_properties_cover_photo_id",
            "photos",
            ["cover_photo_id"],
            ["id"],
            ondelete="SET NULL",
        )


def downgrade() -> None:
    with op.batch_alter_table("properties") as batch_op:
        batch_op.drop_constraint("fk_properties_cover_photo_id", type_="foreignkey")
    op.drop_table("places")
    op.drop_table("photo_images")
    op.drop_table("pair_codes")
    op.drop_table("occasions")
    op.drop_table("translations")
    op.drop_table("sections")
    op.drop_table("photos")
    op.drop_table("kiosks")
    op.drop_table("idempotency_keys")
    op.drop_table("reset_codes")
    op.drop_table("properties")
    op.drop_table("rate_limit_counters")
    op.drop_table("hosts")
