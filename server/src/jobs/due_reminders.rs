//! Tells a driver once that a reminder's due date has come, by live event and by e-mail.

use chrono::{Days, NaiveDate};
use entity::reminder::{Column, Entity, Model};
use entity::user;
use lettre::Address;
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbBackend, EntityTrait, QueryFilter, Statement,
    TransactionTrait,
};
use uuid::Uuid;

use crate::auth::email_address::parse_email_address;
use crate::events::{LiveEvent, publish_personal_event};
use crate::mail::templates::render_reminder_mail;
use crate::mail::{Mail, MailError};
use crate::problem::{ApiResult, Problem};
use crate::settings::load_settings;
use crate::state::AppState;

/// A notification that an outage delayed is still sent this long after the due date.
const MAX_DELAY: Days = Days::new(3);

const CLAIM_EVENTS_SQL: &str = "
    UPDATE reminders SET published_due_date = due_date
    WHERE id IN (
        SELECT id FROM reminders
        WHERE state = 'open' AND due_date BETWEEN $1 AND $2
            AND published_due_date IS DISTINCT FROM due_date
        FOR UPDATE SKIP LOCKED
    )
    RETURNING *";

// The random order keeps one temporarily refused recipient from blocking all others.
const CLAIM_MAIL_SQL: &str = "
    UPDATE reminders SET mailed_due_date = due_date
    WHERE id = (
        SELECT reminders.id FROM reminders JOIN users ON users.id = reminders.user_id
        WHERE state = 'open' AND due_date BETWEEN $1 AND $2
            AND mailed_due_date IS DISTINCT FROM due_date AND users.is_email_verified
        ORDER BY random() LIMIT 1
        FOR UPDATE OF reminders SKIP LOCKED
    )
    RETURNING *";

pub async fn notify_due_reminders(state: AppState) -> ApiResult<()> {
    publish_events(&state).await?;
    send_mails(&state).await
}

async fn claim_reminders(
    state: &AppState,
    transaction: &DatabaseTransaction,
    sql: &str,
) -> ApiResult<Vec<Model>> {
    let today = state.clock.get_turkey_date();
    let date_range = [(today - MAX_DELAY).into(), today.into()];
    let statement = Statement::from_sql_and_values(DbBackend::Postgres, sql, date_range);
    Ok(Entity::find()
        .from_raw_sql(statement)
        .all(transaction)
        .await?)
}

async fn publish_events(state: &AppState) -> ApiResult<()> {
    let transaction = state.database.begin().await?;
    for reminder in claim_reminders(state, &transaction, CLAIM_EVENTS_SQL).await? {
        let event = LiveEvent::ReminderDue {
            reminder_id: reminder.id,
            title: reminder.title,
        };
        publish_personal_event(&transaction, reminder.user_id, event).await?;
    }
    Ok(transaction.commit().await?)
}

struct ClaimedMail {
    reminder_id: Uuid,
    recipient: Address,
    mail: Mail,
}

/// Claims one reminder and renders its mail. A database error rolls the claim back.
async fn claim_next_mail(state: &AppState) -> ApiResult<Option<ClaimedMail>> {
    let transaction = state.database.begin().await?;
    let Some(reminder) = claim_reminders(state, &transaction, CLAIM_MAIL_SQL)
        .await?
        .pop()
    else {
        return Ok(None);
    };
    let user = user::Entity::find_by_id(reminder.user_id)
        .one(&transaction)
        .await?;
    let (user, due_date) = user
        .zip(reminder.due_date)
        .ok_or_else(|| Problem::internal("a claimed reminder has no user or no due_date"))?;
    let language = load_settings(&transaction, user.id).await?.language;
    transaction.commit().await?;
    Ok(Some(ClaimedMail {
        reminder_id: reminder.id,
        recipient: parse_email_address(&user.email)?,
        mail: render_reminder_mail(language, &reminder.title, due_date, &reminder.note),
    }))
}

/// Each claim is committed before sending, so a slow mail server holds no lock, and a crash
/// between the two loses that mail instead of repeating it.
async fn send_mails(state: &AppState) -> ApiResult<()> {
    while let Some(claim) = claim_next_mail(state).await? {
        let result = state.mailer.send_mail(claim.recipient, claim.mail).await;
        if let Err(MailError::Unavailable(_)) = result {
            // Releasing the claim lets the next run retry.
            Entity::update_many()
                .col_expr(Column::MailedDueDate, Expr::value(None::<NaiveDate>))
                .filter(Column::Id.eq(claim.reminder_id))
                .exec(&state.database)
                .await?;
            break;
        }
    }
    Ok(())
}
