//! The text of each e-mail, in Turkish and English.

use chrono::NaiveDate;
use entity::settings::Language;

use super::Mail;

pub fn render_code_mail(language: Language, code: &str, lifetime_minutes: i64) -> Mail {
    match language {
        Language::Tr => Mail {
            subject: format!("Elektrota giriş kodunuz: {code}"),
            body: format!(
                "Giriş kodunuz: {code}\n\n\
                 Kod {lifetime_minutes} dakika geçerlidir. Kimseyle paylaşmayın.\n\
                 Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.\n"
            ),
        },
        Language::En => Mail {
            subject: format!("Your Elektrota sign-in code: {code}"),
            body: format!(
                "Your sign-in code: {code}\n\n\
                 It is valid for {lifetime_minutes} minutes. Do not share it with anyone.\n\
                 If you did not ask for it, you can ignore this e-mail.\n"
            ),
        },
    }
}

pub fn render_reminder_mail(
    language: Language,
    title: &str,
    due_date: NaiveDate,
    note: &str,
) -> Mail {
    // `title` is the driver's text and goes into a header.
    let title = title.replace(char::is_control, " ");
    let note_paragraph = match note.trim() {
        "" => String::new(),
        note => format!("{note}\n\n"),
    };
    match language {
        Language::Tr => Mail {
            subject: format!("Bakım zamanı: {title}"),
            body: format!(
                "{title}\nTarih: {}\n\n{note_paragraph}\
                 Yaptırdığınızda Elektrota'da Aracım sekmesinden işaretleyebilirsiniz.\n",
                due_date.format("%d.%m.%Y")
            ),
        },
        Language::En => Mail {
            subject: format!("Maintenance due: {title}"),
            body: format!(
                "{title}\nDue: {}\n\n{note_paragraph}\
                 Once it is done, you can tick it off under My Car in Elektrota.\n",
                due_date.format("%-d %B %Y")
            ),
        },
    }
}
