"""Initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_uid", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("score_invalidation_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("default_margin_pct", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("default_vat_pct", sa.Numeric(precision=8, scale=2), nullable=True),
        sa.Column("default_hourly_rate", sa.Integer(), nullable=True),
        sa.Column("payment_details", sa.Text(), nullable=True),
        sa.Column("payment_term_days", sa.Integer(), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plan_renews_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_at_period_end", sa.Boolean(), nullable=False),
        sa.Column("push_sent_today", sa.Integer(), nullable=False),
        sa.Column("push_day", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "market_rates",
        sa.Column("project_type", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("median_hourly", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("project_type", name=op.f("pk_market_rates")),
    )
    op.create_table(
        "scheduled_jobs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_scheduled_jobs")),
    )
    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )
    op.create_table(
        "customers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("vat_id", sa.Text(), nullable=True),
        sa.Column("tags", sa.JSON(), nullable=False),
        sa.Column("contacts", sa.JSON(), nullable=False),
        sa.Column("sites", sa.JSON(), nullable=False),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "merged_into_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_customers_business_id_merged_into_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customers_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_business_id_merged_into_id"), "customers", ["business_id", "merged_into_id"], unique=False
    )
    op.create_index(op.f("ix_customers_business_id_revision"), "customers", ["business_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_customers_deleted_at"),
        "customers",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "document_counters",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("next_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_document_counters_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "kind", "year", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_idempotency_keys_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "staff",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("login_name", sa.Text(), nullable=False),
        sa.Column("login_email", sa.Text(), nullable=False),
        sa.Column("auth_uid", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("hourly_cost", sa.Integer(), nullable=False),
        sa.Column("hourly_rate", sa.Integer(), nullable=False),
        sa.Column("skills", sa.JSON(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("on_time_share", sa.Double(), nullable=False),
        sa.Column("margin_percentile", sa.Double(), nullable=False),
        sa.Column("hours_share", sa.Double(), nullable=False),
        sa.Column("done_job_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_staff_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_staff")),
    )
    op.create_index(op.f("ix_staff_business_id_revision"), "staff", ["business_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_staff_deleted_at"),
        "staff",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "store_subscriptions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_store_subscriptions_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_subscriptions")),
    )
    op.create_index(op.f("ix_store_subscriptions_business_id"), "store_subscriptions", ["business_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_users_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_business_id"), "users", ["business_id"], unique=False)
    op.create_table(
        "customer_notes",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_customer_notes_business_id_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customer_notes_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_customer_notes")),
    )
    op.create_index(
        op.f("ix_customer_notes_business_id_customer_id"),
        "customer_notes",
        ["business_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customer_notes_business_id_revision"), "customer_notes", ["business_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_customer_notes_deleted_at"),
        "customer_notes",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "jobs",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("project_type", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("site", sa.JSON(), nullable=False),
        sa.Column("planned_hours", sa.JSON(), nullable=False),
        sa.Column("material_lines", sa.JSON(), nullable=False),
        sa.Column("recommended_price", sa.Integer(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_jobs_business_id_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_jobs_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_business_id_customer_id"), "jobs", ["business_id", "customer_id"], unique=False)
    op.create_index(op.f("ix_jobs_business_id_revision"), "jobs", ["business_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_jobs_deleted_at"),
        "jobs",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "password_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_codes_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_codes")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("staff_ids", sa.JSON(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("unread_by", sa.JSON(), nullable=False),
        sa.Column("arrivals", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "job_id"],
            ["jobs.business_id", "jobs.id"],
            name=op.f("fk_appointments_business_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_appointments_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_appointments")),
    )
    op.create_index(op.f("ix_appointments_business_id_job_id"), "appointments", ["business_id", "job_id"], unique=False)
    op.create_index(
        op.f("ix_appointments_business_id_revision"), "appointments", ["business_id", "revision"], unique=False
    )
    op.create_index(op.f("ix_appointments_business_id_start"), "appointments", ["business_id", "start"], unique=False)
    op.create_index(
        op.f("ix_appointments_deleted_at"),
        "appointments",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "documents",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("watermarked", sa.Boolean(), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column("labour_lines", sa.JSON(), nullable=False),
        sa.Column("material_lines", sa.JSON(), nullable=False),
        sa.Column("margin_pct", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("show_margin", sa.Boolean(), nullable=False),
        sa.Column("vat_pct", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.Date(), nullable=False),
        sa.Column("due_at", sa.Date(), nullable=True),
        sa.Column("service_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("vat_amount", sa.BigInteger(), nullable=False),
        sa.Column("gross_total", sa.BigInteger(), nullable=False),
        sa.Column("job_title", sa.Text(), nullable=False),
        sa.Column("issuer", sa.JSON(), nullable=False),
        sa.Column("recipient", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_documents_business_id_customer_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "job_id"],
            ["jobs.business_id", "jobs.id"],
            name=op.f("fk_documents_business_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_documents_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_documents")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_documents_business_id_number")),
    )
    op.create_index(
        op.f("ix_documents_business_id_customer_id"), "documents", ["business_id", "customer_id"], unique=False
    )
    op.create_index(op.f("ix_documents_business_id_job_id"), "documents", ["business_id", "job_id"], unique=False)
    op.create_index(op.f("ix_documents_business_id_revision"), "documents", ["business_id", "revision"], unique=False)
    op.create_index(
        op.f("ix_documents_deleted_at"),
        "documents",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.create_table(
        "job_assignments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "job_id"],
            ["jobs.business_id", "jobs.id"],
            name=op.f("fk_job_assignments_business_id_job_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_job_assignments_business_id_staff_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_job_assignments_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "job_id", "staff_id", name=op.f("pk_job_assignments")),
    )
    op.create_index(op.f("ix_job_assignments_staff_id"), "job_assignments", ["staff_id"], unique=False)
    op.create_table(
        "time_entries",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hours", sa.Numeric(precision=8, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("hourly_cost", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_with_id", sa.Uuid(), nullable=True),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "job_id"],
            ["jobs.business_id", "jobs.id"],
            name=op.f("fk_time_entries_business_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_time_entries_business_id_staff_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_time_entries_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_time_entries")),
    )
    op.create_index(op.f("ix_time_entries_business_id_job_id"), "time_entries", ["business_id", "job_id"], unique=False)
    op.create_index(
        op.f("ix_time_entries_business_id_revision"), "time_entries", ["business_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_time_entries_business_id_staff_id"), "time_entries", ["business_id", "staff_id"], unique=False
    )
    op.create_index(
        op.f("ix_time_entries_deleted_at"),
        "time_entries",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_time_entries_deleted_at"),
        table_name="time_entries",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_time_entries_business_id_staff_id"), table_name="time_entries")
    op.drop_index(op.f("ix_time_entries_business_id_revision"), table_name="time_entries")
    op.drop_index(op.f("ix_time_entries_business_id_job_id"), table_name="time_entries")
    op.drop_table("time_entries")
    op.drop_index(op.f("ix_job_assignments_staff_id"), table_name="job_assignments")
    op.drop_table("job_assignments")
    op.drop_index(
        op.f("ix_documents_deleted_at"),
        table_name="documents",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_documents_business_id_revision"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_job_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_business_id_customer_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(
        op.f("ix_appointments_deleted_at"),
        table_name="appointments",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_appointments_business_id_start"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_business_id_revision"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_business_id_job_id"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("password_codes")
    op.drop_index(
        op.f("ix_jobs_deleted_at"),
        table_name="jobs",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_jobs_business_id_revision"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_customer_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(
        op.f("ix_customer_notes_deleted_at"),
        table_name="customer_notes",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_customer_notes_business_id_revision"), table_name="customer_notes")
    op.drop_index(op.f("ix_customer_notes_business_id_customer_id"), table_name="customer_notes")
    op.drop_table("customer_notes")
    op.drop_index(op.f("ix_users_business_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_store_subscriptions_business_id"), table_name="store_subscriptions")
    op.drop_table("store_subscriptions")
    op.drop_index(
        op.f("ix_staff_deleted_at"),
        table_name="staff",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_staff_business_id_revision"), table_name="staff")
    op.drop_table("staff")
    op.drop_table("idempotency_keys")
    op.drop_table("document_counters")
    op.drop_index(
        op.f("ix_customers_deleted_at"),
        table_name="customers",
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
    op.drop_index(op.f("ix_customers_business_id_revision"), table_name="customers")
    op.drop_index(op.f("ix_customers_business_id_merged_into_id"), table_name="customers")
    op.drop_table("customers")
    op.drop_table("throttle_counters")
    op.drop_table("scheduled_jobs")
    op.drop_table("market_rates")
    op.drop_table("businesses")
