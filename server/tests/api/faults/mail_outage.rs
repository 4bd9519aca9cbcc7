use entity::sign_in_code;
use futures_util::future::join_all;
use sea_orm::EntityTrait;

use crate::accounts::{EMAIL, PASSWORD, receive_code, request_code, submit_code, submit_password};
use crate::support::{ProblemAssertions, SmtpMode, TestApp, wait_until};

#[tokio::test]
async fn reports_mail_unavailable_when_server_is_down() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);

    let response = request_code(&app, EMAIL).await;

    response.assert_problem(503, "mail_unavailable");
}

#[tokio::test]
async fn reports_mail_unavailable_when_server_stalls() {
    let app = TestApp::start_with(|config| config.smtp_timeout_ms = 100).await;
    app.smtp.set_mode(SmtpMode::Stall);

    let response = request_code(&app, EMAIL).await;

    response.assert_problem(503, "mail_unavailable");
}

#[tokio::test]
async fn does_not_count_failed_mail_against_address() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::Disconnect);
    for _ in 0..5 {
        request_code(&app, EMAIL).await;
    }

    app.smtp.set_mode(SmtpMode::Accept);

    request_code(&app, EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn keeps_delivered_code_when_later_mail_fails() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.smtp.set_mode(SmtpMode::Disconnect);

    request_code(&app, EMAIL).await;

    submit_code(&app, &code).await.assert_status_ok();
}

#[tokio::test]
async fn stores_no_code_for_rejected_mail() {
    let app = TestApp::start().await;
    app.smtp.set_mode(SmtpMode::RejectRecipient);

    request_code(&app, EMAIL).await;

    let codes = sign_in_code::Entity::find().all(&app.state.database).await;
    assert!(codes.unwrap().is_empty());
}

#[tokio::test]
async fn serves_other_requests_while_mail_stalls() {
    let app = TestApp::start_with(|config| config.smtp_timeout_ms = 600_000).await;
    app.smtp.set_mode(SmtpMode::Stall);
    // More stalled requests than the pool has database connections.
    let requests = (0..8).map(|index| request_code(&app, &format!("{index}@example.com")));
    let sign_in = async {
        wait_until(async || app.smtp.get_attempt_count() == 8).await;
        submit_password(&app, EMAIL, PASSWORD).await
    };

    tokio::select! {
        _ = join_all(requests.map(IntoFuture::into_future)) => panic!("the stalled requests finished first"),
        response = sign_in => { response.assert_status_ok(); }
    }
}
