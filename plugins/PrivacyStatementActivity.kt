import android.app.Activity
import android.app.AlertDialog
import android.os.Bundle

class PrivacyStatementActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    AlertDialog.Builder(this, android.R.style.Theme_DeviceDefault_Dialog_Alert)
      .setTitle(R.string.app_name)
      .setMessage(R.string.privacy_statement)
      .setPositiveButton(android.R.string.ok, null)
      .setOnDismissListener { finish() }
      .show()
  }
}
