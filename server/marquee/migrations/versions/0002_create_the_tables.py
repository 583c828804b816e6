"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "college",
                "club",
                "school",
                "district",
                "company",
                name="organizationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_bulk", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "bounced", name="emailstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(
        op.f("ix_outbox_emails_created_at"), "outbox_emails", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_emails_is_bulk_next_attempt_at"),
        "outbox_emails",
        ["is_bulk", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_outbox_emails_recipient"),
        "outbox_emails",
        ["recipient"],
        unique=False,
        postgresql_where=sa.text("recipient IS NOT NULL"),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("action_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_expires_at"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_expires_at"),
        "rate_limit_events",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "task_templates",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "track",
            sa.Enum(
                "all", "athlete", "creative", name="templatetrack", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("min_grad_years_out", sa.Integer(), nullable=False),
        sa.Column("max_grad_years_out", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "prepare",
                "reach_out",
                "register",
                "apply",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("guidance", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("link_label", sa.Text(), nullable=True),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_task_templates")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "student",
                "parent",
                "recruiter",
                "leader",
                "admin",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "pending",
                "suspended",
                "deleted",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("message_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("request_emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_suspended_at"),
        "users",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_without_role",
        "users",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("role IS NULL"),
    )
    op.create_index(
        "uq_users_email",
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("status <> 'deleted'"),
    )
    op.create_table(
        "admin_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["users.id"], name=op.f("fk_admin_actions_admin_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_actions")),
    )
    op.create_index(op.f("ix_admin_actions_admin_id"), "admin_actions", ["admin_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "digests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "pushed", "emailed", name="digeststatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_digests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_digests")),
    )
    op.create_index(
        "ix_digests_pending",
        "digests",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "leader_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_leader_invitations_organization_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leader_invitations")),
        sa.UniqueConstraint(
            "organization_id", "email", name=op.f("uq_leader_invitations_organization_id_email")
        ),
    )
    op.create_index(
        op.f("ix_leader_invitations_email"), "leader_invitations", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_leader_invitations_sent_at"), "leader_invitations", ["sent_at"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "student",
                "parent",
                "recruiter",
                "leader",
                "admin",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("staff_url", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "rejected",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_memberships_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", name=op.f("uq_memberships_user_id")),
    )
    op.create_index(
        op.f("ix_memberships_organization_id"), "memberships", ["organization_id"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_status_submitted_at_id"),
        "memberships",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum(
                "profile",
                "request",
                "message",
                "comment",
                "recruiter",
                "parent_link",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("evidence", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "resolution",
            sa.Enum(
                "dismissed",
                "content_removed",
                "suspended",
                name="reportresolution",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"],
            ["users.id"],
            name=op.f("fk_reports_subject_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_subject_user_id"), "reports", ["subject_user_id"], unique=False
    )
    op.create_table(
        "saved_searches",
        sa.Column("recruiter_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recruiter_id"],
            ["users.id"],
            name=op.f("fk_saved_searches_recruiter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recruiter_id", "id", name=op.f("pk_saved_searches")),
    )
    op.create_table(
        "student_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="profilestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum(
                "private", "program", "recruiters", name="visibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("visibility_version", sa.Integer(), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column(
            "track",
            sa.Enum("athlete", "creative", name="track", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("discipline", sa.Text(), nullable=False),
        sa.Column("position_or_focus", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "team_category",
            sa.Enum("mens", "womens", "open", name="teamcategory", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("grad_year", sa.Integer(), nullable=True),
        sa.Column("school_name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("gpa", sa.Numeric(precision=3, scale=2), nullable=True),
        sa.Column("gpa_scale", sa.Integer(), nullable=False),
        sa.Column("test_scores", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("film_links", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("section_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("completeness", sa.Integer(), nullable=False),
        sa.Column("normalized_gpa", sa.Numeric(precision=5, scale=4), nullable=True),
        sa.Column("has_video", sa.Boolean(), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("poster_media_id", sa.Uuid(), nullable=True),
        sa.Column("poster_duration_sec", sa.Integer(), nullable=True),
        sa.Column("featured_stats", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "gpa >= 0 AND gpa <= gpa_scale", name=op.f("ck_student_profiles_gpa_within_scale")
        ),
        sa.CheckConstraint("gpa_scale IN (4, 5)", name=op.f("ck_student_profiles_gpa_scale")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_student_profiles_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_student_profiles")),
        sa.UniqueConstraint("user_id", name=op.f("uq_student_profiles_user_id")),
    )
    op.create_index(
        op.f("ix_student_profiles_purge_at"),
        "student_profiles",
        ["purge_at"],
        unique=False,
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.create_index(
        "ix_student_profiles_search_discipline_gpa",
        "student_profiles",
        ["discipline", sa.literal_column("coalesce(normalized_gpa, '-1'::numeric)"), "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "updated_at",
            "display_name",
            "track",
            "position_or_focus",
            "team_category",
            "grad_year",
            "normalized_gpa",
            "state",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        "ix_student_profiles_search_discipline_updated",
        "student_profiles",
        ["discipline", "updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "display_name",
            "track",
            "position_or_focus",
            "team_category",
            "grad_year",
            "normalized_gpa",
            "state",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        "ix_student_profiles_search_gpa",
        "student_profiles",
        [sa.literal_column("coalesce(normalized_gpa, '-1'::numeric)"), "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "updated_at",
            "display_name",
            "track",
            "discipline",
            "position_or_focus",
            "team_category",
            "grad_year",
            "normalized_gpa",
            "state",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        "ix_student_profiles_search_grad_year",
        "student_profiles",
        ["grad_year", "discipline", "normalized_gpa"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "id",
            "updated_at",
            "display_name",
            "track",
            "position_or_focus",
            "team_category",
            "state",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        "ix_student_profiles_search_min_gpa", "student_profiles", ["normalized_gpa"], unique=False
    )
    op.create_index(
        "ix_student_profiles_search_name",
        "student_profiles",
        [
            sa.literal_column(
                "translate(lower(display_name), 'áàâäãåçéèêëíìîïñóòôöõøúùûüýÿ’'::text, 'aaaaaaceeeeiiiinoooooouuuuyy'''::text)"
            ).label("folded_name")
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_student_profiles_search_position",
        "student_profiles",
        ["position_or_focus"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_student_profiles_search_state",
        "student_profiles",
        ["state", "discipline", "grad_year"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "id",
            "updated_at",
            "display_name",
            "track",
            "position_or_focus",
            "team_category",
            "normalized_gpa",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        "ix_student_profiles_search_updated",
        "student_profiles",
        ["updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND visibility = 'recruiters'"),
        postgresql_include=[
            "display_name",
            "track",
            "discipline",
            "position_or_focus",
            "team_category",
            "grad_year",
            "normalized_gpa",
            "state",
            "has_video",
            "birth_date",
        ],
    )
    op.create_index(
        op.f("ix_student_profiles_suspended_at"),
        "student_profiles",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("school_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "interested",
                "contacted",
                "applied",
                "audition_or_visit",
                "offer",
                "closed",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_applications_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
    )
    op.create_index(
        op.f("ix_applications_profile_id"), "applications", ["profile_id"], unique=False
    )
    op.create_table(
        "awards",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_awards_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_awards")),
    )
    op.create_table(
        "blocks",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("recruiter_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_blocks_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recruiter_id"], ["users.id"], name=op.f("fk_blocks_recruiter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "recruiter_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_recruiter_id"), "blocks", ["recruiter_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("leader_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["leader_id"], ["users.id"], name=op.f("fk_comments_leader_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_comments_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_comments_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_leader_id"), "comments", ["leader_id"], unique=False)
    op.create_index(
        op.f("ix_comments_organization_id"), "comments", ["organization_id"], unique=False
    )
    op.create_index(
        op.f("ix_comments_profile_id_created_at_id"),
        "comments",
        ["profile_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "contact_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recruiter_id", sa.Uuid(), nullable=True),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "expired",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_contact_requests_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recruiter_id"],
            ["users.id"],
            name=op.f("fk_contact_requests_recruiter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_requests")),
    )
    op.create_index(
        op.f("ix_contact_requests_created_at"),
        "contact_requests",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_contact_requests_profile_id_recruiter_id"),
        "contact_requests",
        ["profile_id", "recruiter_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contact_requests_recruiter_id_created_at_id"),
        "contact_requests",
        ["recruiter_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contact_requests_recruiter_id_last_activity_at_id"),
        "contact_requests",
        ["recruiter_id", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_contact_requests_pending_pair",
        "contact_requests",
        ["recruiter_id", "profile_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "credits",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("production", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_credits_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_credits")),
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", name="exportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_data_exports_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
    )
    op.create_index(
        op.f("ix_data_exports_created_at"), "data_exports", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_data_exports_profile_id"), "data_exports", ["profile_id"], unique=False
    )
    op.create_index(op.f("ix_data_exports_user_id"), "data_exports", ["user_id"], unique=False)
    op.create_table(
        "family_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("parent", "student_claim", name="invitationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("can_edit", sa.Boolean(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_user_id"],
            ["users.id"],
            name=op.f("fk_family_invitations_inviter_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_family_invitations_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_family_invitations_code_hash")),
    )
    op.create_index(
        op.f("ix_family_invitations_email"), "family_invitations", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_family_invitations_expires_at"), "family_invitations", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_family_invitations_inviter_user_id"),
        "family_invitations",
        ["inviter_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_family_invitations_profile_id"), "family_invitations", ["profile_id"], unique=False
    )
    op.create_table(
        "media_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "video",
                "audio",
                "image",
                "document",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "uploading", "ready", "failed", name="mediastatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "empty",
                "wrong_type",
                "unreadable",
                "too_long",
                "too_many_pixels",
                "password_protected",
                "processing_error",
                name="mediafailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_media_items_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_items")),
    )
    op.create_index(
        op.f("ix_media_items_next_attempt_at"),
        "media_items",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'uploading'"),
    )
    op.create_index(op.f("ix_media_items_profile_id"), "media_items", ["profile_id"], unique=False)
    op.create_table(
        "parent_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_user_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("can_edit", sa.Boolean(), nullable=False),
        sa.Column("guardian_statement", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_user_id"],
            ["users.id"],
            name=op.f("fk_parent_links_parent_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_parent_links_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parent_links")),
        sa.UniqueConstraint(
            "profile_id", "parent_user_id", name=op.f("uq_parent_links_profile_id_parent_user_id")
        ),
    )
    op.create_index(
        op.f("ix_parent_links_parent_user_id"), "parent_links", ["parent_user_id"], unique=False
    )
    op.create_table(
        "profile_visits",
        sa.Column("recruiter_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("visited_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_profile_visits_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recruiter_id"],
            ["users.id"],
            name=op.f("fk_profile_visits_recruiter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "recruiter_id", "profile_id", "visited_on", name=op.f("pk_profile_visits")
        ),
    )
    op.create_index(
        op.f("ix_profile_visits_profile_id"), "profile_visits", ["profile_id"], unique=False
    )
    op.create_table(
        "push_devices",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_push_devices")),
    )
    op.create_index(op.f("ix_push_devices_user_id"), "push_devices", ["user_id"], unique=False)
    op.create_table(
        "recommendations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("recommender_name", sa.Text(), nullable=False),
        sa.Column("recommender_role", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "received",
                "thanked",
                name="recommendationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_recommendations_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recommendations")),
    )
    op.create_index(
        op.f("ix_recommendations_profile_id"), "recommendations", ["profile_id"], unique=False
    )
    op.create_table(
        "retained_texts",
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_retained_texts_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("source_id", name=op.f("pk_retained_texts")),
    )
    op.create_index(
        op.f("ix_retained_texts_expires_at"), "retained_texts", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_retained_texts_profile_id"), "retained_texts", ["profile_id"], unique=False
    )
    op.create_table(
        "roster_entries",
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("team_name", sa.Text(), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_roster_entries_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_roster_entries_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("organization_id", "profile_id", name=op.f("pk_roster_entries")),
    )
    op.create_index(
        op.f("ix_roster_entries_profile_id"), "roster_entries", ["profile_id"], unique=False
    )
    op.create_table(
        "roster_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("parent_email", sa.Text(), nullable=True),
        sa.Column(
            "recipient",
            sa.Enum("student", "parent", name="recipient", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("grad_year", sa.Integer(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("discipline", sa.Text(), nullable=False),
        sa.Column("team_name", sa.Text(), nullable=True),
        sa.Column("duplicate_key", sa.Text(), nullable=False),
        sa.Column("imported_key", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("outbox_email_id", sa.Uuid(), nullable=True),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"],
            ["organizations.id"],
            name=op.f("fk_roster_invitations_organization_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["outbox_email_id"],
            ["outbox_emails.id"],
            name=op.f("fk_roster_invitations_outbox_email_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_roster_invitations_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_roster_invitations_code_hash")),
        sa.UniqueConstraint(
            "organization_id",
            "duplicate_key",
            name=op.f("uq_roster_invitations_organization_id_duplicate_key"),
        ),
    )
    op.create_index(
        op.f("ix_roster_invitations_email"), "roster_invitations", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_roster_invitations_organization_id_imported_key"),
        "roster_invitations",
        ["organization_id", "imported_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_roster_invitations_outbox_email_id"),
        "roster_invitations",
        ["outbox_email_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_roster_invitations_parent_email"),
        "roster_invitations",
        ["parent_email"],
        unique=False,
    )
    op.create_index(
        op.f("ix_roster_invitations_profile_id"), "roster_invitations", ["profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_roster_invitations_sent_at"),
        "roster_invitations",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text("profile_id IS NULL"),
    )
    op.create_table(
        "saved_profiles",
        sa.Column("recruiter_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("followed", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "watching",
                "evaluating",
                "contacted",
                "offered",
                "archived",
                name="prospectstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_saved_profiles_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recruiter_id"],
            ["users.id"],
            name=op.f("fk_saved_profiles_recruiter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("recruiter_id", "profile_id", name=op.f("pk_saved_profiles")),
    )
    op.create_index(
        op.f("ix_saved_profiles_profile_id"), "saved_profiles", ["profile_id"], unique=False
    )
    op.create_index(
        op.f("ix_saved_profiles_recruiter_id_created_at_profile_id"),
        "saved_profiles",
        ["recruiter_id", "created_at", "profile_id"],
        unique=False,
    )
    op.create_table(
        "schedule_events",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_schedule_events_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_schedule_events")),
    )
    op.create_table(
        "share_link_open_counts",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("opened_on", sa.Date(), nullable=False),
        sa.Column("open_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_share_link_open_counts_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "opened_on", name=op.f("pk_share_link_open_counts")),
    )
    op.create_table(
        "stat_lines",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("season", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("featured", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_stat_lines_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_stat_lines")),
    )
    op.create_table(
        "task_sync_states",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("sync_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_task_sync_states_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_task_sync_states")),
    )
    op.create_table(
        "visibility_consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("parent_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum(
                "private", "program", "recruiters", name="visibility", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("consent_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_user_id"],
            ["users.id"],
            name=op.f("fk_visibility_consents_parent_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_visibility_consents_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visibility_consents")),
    )
    op.create_index(
        op.f("ix_visibility_consents_parent_user_id"),
        "visibility_consents",
        ["parent_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visibility_consents_profile_id"),
        "visibility_consents",
        ["profile_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sender_role",
            sa.Enum(
                "student",
                "parent",
                "recruiter",
                "leader",
                "admin",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["contact_requests.id"],
            name=op.f("fk_messages_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("request_id", "sequence", name=op.f("uq_messages_request_id_sequence")),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "read_markers",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["contact_requests.id"],
            name=op.f("fk_read_markers_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("request_id", "user_id", name=op.f("pk_read_markers")),
    )
    op.create_index(op.f("ix_read_markers_user_id"), "read_markers", ["user_id"], unique=False)
    op.create_table(
        "recommendation_applications",
        sa.Column("recommendation_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_recommendation_applications_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recommendation_id"],
            ["recommendations.id"],
            name=op.f("fk_recommendation_applications_recommendation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "recommendation_id", "application_id", name=op.f("pk_recommendation_applications")
        ),
    )
    op.create_index(
        op.f("ix_recommendation_applications_application_id"),
        "recommendation_applications",
        ["application_id"],
        unique=False,
    )
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("visibility_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_share_links_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_share_links_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_links")),
        sa.UniqueConstraint("application_id", name=op.f("uq_share_links_application_id")),
        sa.UniqueConstraint("token", name=op.f("uq_share_links_token")),
    )
    op.create_index(op.f("ix_share_links_profile_id"), "share_links", ["profile_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("template_code", sa.Text(), nullable=True),
        sa.Column("scheduled_grad_year", sa.Integer(), nullable=True),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "prepare",
                "reach_out",
                "register",
                "apply",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("todo", "done", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_tasks_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["student_profiles.id"],
            name=op.f("fk_tasks_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint(
            "profile_id", "template_code", name=op.f("uq_tasks_profile_id_template_code")
        ),
    )
    op.create_index(
        op.f("ix_tasks_application_id"),
        "tasks",
        ["application_id"],
        unique=False,
        postgresql_where=sa.text("application_id IS NOT NULL"),
    )
    op.create_index(
        "ix_tasks_open",
        "tasks",
        ["profile_id", "due_date"],
        unique=False,
        postgresql_where=sa.text("status = 'todo' AND NOT archived"),
    )
    op.create_table(
        "unread_notices",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "request", "acceptance", "message", name="noticekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["contact_requests.id"],
            name=op.f("fk_unread_notices_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unread_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("request_id", "user_id", "kind", name=op.f("pk_unread_notices")),
    )
    op.create_index(
        op.f("ix_unread_notices_email_due_at"),
        "unread_notices",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_unread_notices_user_id"), "unread_notices", ["user_id"], unique=False)
