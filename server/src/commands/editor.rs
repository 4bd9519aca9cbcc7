//! `grant-editor` and `revoke-editor`.

use anyhow::Context;
use entity::user;
use sea_orm::{ActiveModelTrait, IntoActiveModel, Set};

use crate::auth::email_address::parse_email_address;
use crate::database::DatabaseArgs;

#[derive(clap::Args)]
pub struct Args {
    /// E-mail address of an existing account
    email: String,

    #[command(flatten)]
    database: DatabaseArgs,
}

pub async fn set_editor_rights(args: Args, is_editor: bool) -> anyhow::Result<()> {
    let email = parse_email_address(&args.email)?.to_string();
    let database = args.database.open_pool().await?;
    let mut row = user::Entity::find_by_email(&email)
        .one(&database)
        .await?
        .with_context(|| format!("no account has the address {email}; sign in once to create it"))?
        .into_active_model();
    row.is_editor = Set(is_editor);
    let user = row.update(&database).await?;

    println!("Set isEditor to {is_editor} for {email}.");
    if is_editor && !user.is_email_verified {
        eprintln!("warning: no code sign-in has proved that the account's holder owns {email}");
    }
    Ok(())
}
